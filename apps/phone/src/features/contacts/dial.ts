import { refuse } from '@stockbook/domain/values/refusal';
import { Linking } from 'react-native';

/** Opens the dialler or the messages app. A tablet may have neither. */
export async function dial(how: 'tel' | 'sms', number: string): Promise<void> {
  await Linking.openURL(`${how}:${number}`).catch(() =>
    refuse('', `This device cannot ${how === 'tel' ? 'make calls' : 'send texts'}.`),
  );
}
