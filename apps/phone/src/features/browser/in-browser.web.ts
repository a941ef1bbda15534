export { KeepStorage } from './keep-storage';
export { RemoveAccount } from './remove-account';
export { TabGate } from './tab-gate';
export { UpdateNotice } from './update-notice';
