import { type Migration, sql } from 'kysely';

export interface MediaTables {
  media: { farm_id: string; id: string; byte_count: number; sha256: string };
}

export const mediaMigration: Migration = {
  async up(db) {
    await sql`
      CREATE TABLE media (
        farm_id uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
        id uuid NOT NULL,
        byte_count integer NOT NULL,
        sha256 text NOT NULL,
        PRIMARY KEY (farm_id, id)
      );
    `.execute(db);
  },
};
