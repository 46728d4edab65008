-- A pg_dump of a database that version 1 filled. Never change it.
CREATE TABLE public.blocks (
    user_id uuid NOT NULL,
    blocked_id uuid NOT NULL
);
CREATE TABLE public.code_sends (
    id bigint NOT NULL,
    email_hash bytea NOT NULL,
    sent_at timestamp with time zone NOT NULL
);
ALTER TABLE public.code_sends ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.code_sends_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.groups (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    route_id text NOT NULL,
    route jsonb NOT NULL,
    name text NOT NULL,
    created_by uuid
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.memberships (
    group_id uuid NOT NULL,
    user_id uuid NOT NULL,
    role text NOT NULL,
    joined_at timestamp with time zone NOT NULL,
    "position" bigint NOT NULL,
    CONSTRAINT memberships_role_check CHECK ((role = ANY (ARRAY['member'::text, 'moderator'::text])))
);
ALTER TABLE public.memberships ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.memberships_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.passkey_challenges (
    challenge_hash bytea NOT NULL,
    user_id uuid,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.passkeys (
    id text NOT NULL,
    user_id uuid NOT NULL,
    public_key bytea NOT NULL,
    counter bigint NOT NULL
);
CREATE TABLE public.posts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    group_id uuid NOT NULL,
    user_id uuid NOT NULL,
    draft_id uuid,
    text text NOT NULL,
    tag text,
    state text DEFAULT 'visible'::text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    "position" bigint NOT NULL,
    CONSTRAINT posts_state_check CHECK ((state = ANY (ARRAY['visible'::text, 'reported'::text, 'removed'::text]))),
    CONSTRAINT posts_tag_check CHECK ((tag = ANY (ARRAY['delay'::text, 'crowded'::text, 'cancelled'::text, 'info'::text])))
);
ALTER TABLE public.posts ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.posts_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.removals (
    group_id uuid NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE public.reports (
    post_id uuid NOT NULL,
    user_id uuid NOT NULL,
    dismissed boolean DEFAULT false NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    token_hash bytea NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_in_codes (
    email_hash bytea NOT NULL,
    code_hash bytea NOT NULL,
    tries integer DEFAULT 0 NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    display_name text,
    push_token text,
    created_at timestamp with time zone NOT NULL,
    rules_accepted_at timestamp with time zone,
    last_post_at timestamp with time zone
);
INSERT INTO public.blocks VALUES
	('fbd44c28-4904-455d-9398-8033a9630eff', 'b0cc8a9d-9bc1-400e-aad2-55bda2b70c38');
INSERT INTO public.code_sends OVERRIDING SYSTEM VALUE VALUES
	(6, '\xf0030501023327437b06e5c6f87df7871b8e704ae608d1d0b7b24fdd2a06c716', '2027-03-01 21:30:00+00'),
	(7, '\xf0030501023327437b06e5c6f87df7871b8e704ae608d1d0b7b24fdd2a06c716', '2027-03-01 21:30:00+00'),
	(8, '\xf0030501023327437b06e5c6f87df7871b8e704ae608d1d0b7b24fdd2a06c716', '2027-03-01 21:30:00+00');
INSERT INTO public.groups VALUES
	('26d5a217-a033-4c14-9573-7e76074608b6', 'GAWC', '{"id": "GAWC", "mode": "train", "name": "Gawler", "color": "#C23B33", "lineId": "gawler"}', 'Gawler line', '32ff39eb-a030-40a4-9342-10e35cdfbb85'),
	('622d3615-875e-4423-9d91-2afd55ede03f', 'G10', '{"id": "G10", "mode": "bus", "name": "G10", "color": "#243E8C", "lineId": null}', 'G10', 'aa343a1e-54c9-498a-a061-be2e7e8f492d');
INSERT INTO public.kysely_migration VALUES
	('0001-accounts-and-groups', '2027-01-09T00:53:20.193Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.memberships OVERRIDING SYSTEM VALUE VALUES
	('26d5a217-a033-4c14-9573-7e76074608b6', 'aa343a1e-54c9-498a-a061-be2e7e8f492d', 'member', '2027-03-01 21:30:00+00', 2),
	('26d5a217-a033-4c14-9573-7e76074608b6', 'fbd44c28-4904-455d-9398-8033a9630eff', 'member', '2027-03-01 21:30:00+00', 3),
	('26d5a217-a033-4c14-9573-7e76074608b6', 'b0cc8a9d-9bc1-400e-aad2-55bda2b70c38', 'member', '2027-03-01 21:30:00+00', 4),
	('622d3615-875e-4423-9d91-2afd55ede03f', 'aa343a1e-54c9-498a-a061-be2e7e8f492d', 'moderator', '2027-03-01 21:30:00+00', 6),
	('26d5a217-a033-4c14-9573-7e76074608b6', '32ff39eb-a030-40a4-9342-10e35cdfbb85', 'moderator', '2027-03-01 21:30:00+00', 1);
INSERT INTO public.passkey_challenges VALUES
	('\x43b94483368581b40488668bdb28f5bca677db665932a8955879d23f2ca396fc', NULL, '2027-03-01 21:35:00+00');
INSERT INTO public.passkeys VALUES
	('yUIr5ziESmHJjoaHnQB7JQ', '32ff39eb-a030-40a4-9342-10e35cdfbb85', '\xa5010203262001215820b51c3cf49c054b946b24645fc19b36b2af81b4db0f6c1d02018a2f831d114ab32258200d2e61880cead3fda955e15aa4acea22bf683757c2e97f88a6635ec40a4d44e4', 0);
INSERT INTO public.posts OVERRIDING SYSTEM VALUE VALUES
	('ce8bd04b-be9f-48ca-83ad-4f01e4e03301', '26d5a217-a033-4c14-9573-7e76074608b6', '32ff39eb-a030-40a4-9342-10e35cdfbb85', 'd4299a31-bc17-4eea-8e57-76093502efa1', 'It''s late 🚆

again', 'delay', 'visible', '2027-03-01 21:30:00+00', 1),
	('c21ee2ba-16f1-44d7-bc7e-20f483a8d0a2', '26d5a217-a033-4c14-9573-7e76074608b6', 'aa343a1e-54c9-498a-a061-be2e7e8f492d', NULL, 'Disputed', NULL, 'reported', '2027-03-01 21:30:00+00', 2),
	('6a24af34-c872-44b6-9a07-6de6ade73204', '26d5a217-a033-4c14-9573-7e76074608b6', '60347400-f9b7-4a4a-aa89-1a940f263a02', NULL, 'Spam', NULL, 'removed', '2027-03-01 21:30:00+00', 3),
	('19fca9f1-9562-4b83-9f93-307b6cd4a538', '26d5a217-a033-4c14-9573-7e76074608b6', 'b0cc8a9d-9bc1-400e-aad2-55bda2b70c38', NULL, 'Packed', 'crowded', 'visible', '2027-03-01 21:30:00+00', 4);
INSERT INTO public.removals VALUES
	('26d5a217-a033-4c14-9573-7e76074608b6', '60347400-f9b7-4a4a-aa89-1a940f263a02');
INSERT INTO public.reports VALUES
	('c21ee2ba-16f1-44d7-bc7e-20f483a8d0a2', 'fbd44c28-4904-455d-9398-8033a9630eff', false),
	('c21ee2ba-16f1-44d7-bc7e-20f483a8d0a2', 'b0cc8a9d-9bc1-400e-aad2-55bda2b70c38', false),
	('c21ee2ba-16f1-44d7-bc7e-20f483a8d0a2', '60347400-f9b7-4a4a-aa89-1a940f263a02', false);
INSERT INTO public.sessions VALUES
	('171326ba-e6fa-4b40-b0b1-e7c4bbaa92fc', '\x95655259cee76a4e56d786bb8f113f94f284e0d17ef8b08f6f9c4c5758bbc983', '32ff39eb-a030-40a4-9342-10e35cdfbb85', '2027-05-30 21:30:00+00'),
	('ce0bcea9-38dd-4e58-ac22-ffc1a24ffb7c', '\x64d610f75b460a75984d57934d5662ba21b9359fcebe42a799fa06aca09509c8', 'aa343a1e-54c9-498a-a061-be2e7e8f492d', '2027-05-30 21:30:00+00'),
	('a8cdc01b-87f9-46d3-85de-daaf8e67927e', '\x3cb20aea60a1eebc1620eac1ae763e57b184ac99478c400ce7a53bec2100ee79', 'fbd44c28-4904-455d-9398-8033a9630eff', '2027-05-30 21:30:00+00'),
	('3653f8f1-813e-46ea-961e-aaddd9f8579c', '\x63b75e6349cfc8d164fb54580111ffffaf7c5f4f874d8254b2b2f014d5783df7', 'b0cc8a9d-9bc1-400e-aad2-55bda2b70c38', '2027-05-30 21:30:00+00'),
	('9cbca40c-3c8e-407e-9e1f-9b72248998a0', '\x2d66a69736df689d0f50610e51f19a20ceb6d3992cb05c294356c9b5a86c6796', '60347400-f9b7-4a4a-aa89-1a940f263a02', '2027-05-30 21:30:00+00');
INSERT INTO public.sign_in_codes VALUES
	('\xf0030501023327437b06e5c6f87df7871b8e704ae608d1d0b7b24fdd2a06c716', '\xceaefbd7a3e6dab2a27616d19a0534e01b5e714e0abe14b76493adc66a46e26a', 1, '2027-03-01 21:40:00+00');
INSERT INTO public.users VALUES
	('fbd44c28-4904-455d-9398-8033a9630eff', 'rider3@example.com', 'Cát', NULL, '2027-03-01 21:30:00+00', '2027-03-01 21:30:00+00', NULL),
	('32ff39eb-a030-40a4-9342-10e35cdfbb85', 'rider1@example.com', 'Ann', NULL, '2027-03-01 21:30:00+00', '2027-03-01 21:30:00+00', '2027-03-01 21:30:00+00'),
	('aa343a1e-54c9-498a-a061-be2e7e8f492d', 'rider2@example.com', 'Bob', NULL, '2027-03-01 21:30:00+00', '2027-03-01 21:30:00+00', '2027-03-01 21:30:00+00'),
	('60347400-f9b7-4a4a-aa89-1a940f263a02', 'rider5@example.com', 'Eve', NULL, '2027-03-01 21:30:00+00', '2027-03-01 21:30:00+00', '2027-03-01 21:30:00+00'),
	('b0cc8a9d-9bc1-400e-aad2-55bda2b70c38', 'rider4@example.com', 'Dev', NULL, '2027-03-01 21:30:00+00', '2027-03-01 21:30:00+00', '2027-03-01 21:30:00+00');
SELECT pg_catalog.setval('public.code_sends_id_seq', 8, true);
SELECT pg_catalog.setval('public.memberships_position_seq', 6, true);
SELECT pg_catalog.setval('public.posts_position_seq', 4, true);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_pkey PRIMARY KEY (user_id, blocked_id);
ALTER TABLE ONLY public.code_sends
    ADD CONSTRAINT code_sends_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.groups
    ADD CONSTRAINT groups_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.groups
    ADD CONSTRAINT groups_route_id_key UNIQUE (route_id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_pkey PRIMARY KEY (group_id, user_id);
ALTER TABLE ONLY public.passkey_challenges
    ADD CONSTRAINT passkey_challenges_pkey PRIMARY KEY (challenge_hash);
ALTER TABLE ONLY public.passkeys
    ADD CONSTRAINT passkeys_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.posts
    ADD CONSTRAINT posts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.posts
    ADD CONSTRAINT posts_user_id_group_id_draft_id_key UNIQUE (user_id, group_id, draft_id);
ALTER TABLE ONLY public.removals
    ADD CONSTRAINT removals_pkey PRIMARY KEY (user_id, group_id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (post_id, user_id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_token_hash_key UNIQUE (token_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (email_hash);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX blocks_blocked_id_idx ON public.blocks USING btree (blocked_id);
CREATE INDEX code_sends_email_hash_idx ON public.code_sends USING btree (email_hash);
CREATE INDEX memberships_user_id_idx ON public.memberships USING btree (user_id);
CREATE UNIQUE INDEX one_moderator ON public.memberships USING btree (group_id) WHERE (role = 'moderator'::text);
CREATE INDEX passkeys_user_id_idx ON public.passkeys USING btree (user_id);
CREATE INDEX posts_created_at_idx ON public.posts USING btree (created_at);
CREATE INDEX posts_group_id_position_idx ON public.posts USING btree (group_id, "position");
CREATE INDEX reports_user_id_idx ON public.reports USING btree (user_id);
CREATE INDEX sessions_expires_at_idx ON public.sessions USING btree (expires_at);
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocked_id_fkey FOREIGN KEY (blocked_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.groups
    ADD CONSTRAINT groups_created_by_fkey FOREIGN KEY (created_by) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_group_id_fkey FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.passkey_challenges
    ADD CONSTRAINT passkey_challenges_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.passkeys
    ADD CONSTRAINT passkeys_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.posts
    ADD CONSTRAINT posts_group_id_fkey FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.posts
    ADD CONSTRAINT posts_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.removals
    ADD CONSTRAINT removals_group_id_fkey FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.removals
    ADD CONSTRAINT removals_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_post_id_fkey FOREIGN KEY (post_id) REFERENCES public.posts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
