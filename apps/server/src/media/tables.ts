export {};

declare module '../db/tables' {
  interface Tables {
    media: { farm_id: string; id: string; byte_count: number; sha256: string };
  }
}
