import { ask } from '@/platform/dialog';

export { ask };

interface Confirmation {
  title: string;
  message?: string;
  /** The verb on the button that goes ahead: "Delete". */
  action: string;
  cancel?: string;
  destructive?: boolean;
}

export async function confirm({ action, destructive, ...words }: Confirmation): Promise<boolean> {
  return (await ask({ ...words, choices: [{ label: action, value: true, destructive }] })) ?? false;
}
