export default `
      CREATE TABLE media (
        farm_id uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
        id uuid NOT NULL,
        byte_count integer NOT NULL,
        sha256 text NOT NULL,
        PRIMARY KEY (farm_id, id)
      );
    `;
