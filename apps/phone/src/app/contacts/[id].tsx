import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ContactScreen } from '@/features/contacts/contact-screen';

export default function ContactRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ContactScreen id={id} />;
}
