/** A phone build is not hosted, so it has only the settings that it was built with. */
export const hostedSetting: (name: string) => string | undefined = () => undefined;
