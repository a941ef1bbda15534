import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ContactForm } from '@/features/contacts/contact-form';

export default function EditContactRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <ContactForm id={id} />;
}
