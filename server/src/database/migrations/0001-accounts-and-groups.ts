import { sql } from 'kysely'

export const accountsAndGroups = sql`
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    display_name text,
    push_token text,
    created_at timestamptz not null,
    rules_accepted_at timestamptz,
    last_post_at timestamptz
  );

  create table sign_in_codes (
    email_hash bytea primary key,
    code_hash bytea not null,
    tries int not null default 0,
    expires_at timestamptz not null
  );

  create table code_sends (
    id bigint generated always as identity primary key,
    email_hash bytea not null,
    sent_at timestamptz not null
  );
  create index on code_sends (email_hash);

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    token_hash bytea not null unique,
    user_id uuid not null references users on delete cascade,
    expires_at timestamptz not null
  );
  create index on sessions (user_id);
  create index on sessions (expires_at);

  create table passkeys (
    id text primary key,
    user_id uuid not null references users on delete cascade,
    public_key bytea not null,
    counter bigint not null
  );
  create index on passkeys (user_id);

  create table passkey_challenges (
    challenge_hash bytea primary key,
    user_id uuid references users on delete cascade,
    expires_at timestamptz not null
  );

  create table groups (
    id uuid primary key default gen_random_uuid(),
    route_id text not null unique,
    route jsonb not null,
    name text not null,
    created_by uuid references users on delete set null
  );

  create table memberships (
    group_id uuid not null references groups on delete cascade,
    user_id uuid not null references users on delete cascade,
    role text not null check (role in ('member', 'moderator')),
    joined_at timestamptz not null,
    position bigint generated always as identity,
    primary key (group_id, user_id)
  );
  create index on memberships (user_id);
  create unique index one_moderator on memberships (group_id) where role = 'moderator';

  create table removals (
    group_id uuid not null references groups on delete cascade,
    user_id uuid not null references users on delete cascade,
    primary key (user_id, group_id)
  );

  create table posts (
    id uuid primary key default gen_random_uuid(),
    group_id uuid not null references groups on delete cascade,
    user_id uuid not null references users on delete cascade,
    draft_id uuid,
    text text not null,
    tag text check (tag in ('delay', 'crowded', 'cancelled', 'info')),
    state text not null default 'visible' check (state in ('visible', 'reported', 'removed')),
    created_at timestamptz not null,
    position bigint generated always as identity,
    unique (user_id, group_id, draft_id)
  );
  create index on posts (group_id, position);
  create index on posts (created_at);

  create table reports (
    post_id uuid not null references posts on delete cascade,
    user_id uuid not null references users on delete cascade,
    dismissed boolean not null default false,
    primary key (post_id, user_id)
  );
  create index on reports (user_id);

  create table blocks (
    user_id uuid not null references users on delete cascade,
    blocked_id uuid not null references users on delete cascade,
    primary key (user_id, blocked_id)
  );
  create index on blocks (blocked_id);
`
