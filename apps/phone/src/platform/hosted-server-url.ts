/** A phone build is not hosted, so it has only the address that it was built with. */
export function hostedServerUrl(): string | undefined {
  return undefined;
}
