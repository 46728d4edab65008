import { sql } from 'kysely'

export const codesPasskeysAndRemovals = sql`
  alter table code_sends
    add code_hash bytea,
    add tries int not null default 0,
    add failed boolean not null default false;
  update code_sends
    set code_hash = pending.code_hash, tries = pending.tries
    from sign_in_codes pending
    where code_sends.id = (select max(id) from code_sends where email_hash = pending.email_hash);
  drop table sign_in_codes;
  alter table code_sends rename to sign_in_codes;

  alter table passkeys
    add handle uuid not null default gen_random_uuid(),
    add created_at timestamptz,
    add last_used_at timestamptz;

  alter table removals add unread boolean not null default false;

  create index on posts (group_id) where state = 'reported';
`
