import type { ComponentType, PropsWithChildren } from 'react';

// A phone has one copy of the app, which its store updates and whose storage it keeps.
const Nothing: ComponentType = () => null;

export const TabGate: ComponentType<PropsWithChildren> = ({ children }) => children;
export { Nothing as KeepStorage, Nothing as RemoveAccount, Nothing as UpdateNotice };
