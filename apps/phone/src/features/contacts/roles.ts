import type { Contact } from '@stockbook/domain/model/contact';
import type { IconName } from '@/ui/icon';

export const ROLES: Record<Contact['role'], { label: string; icon: IconName }> = {
  buyer: { label: 'Buyer', icon: 'truck-outline' },
  seller: { label: 'Seller', icon: 'storefront-outline' },
  agent: { label: 'Agent', icon: 'account-tie-outline' },
  vet: { label: 'Vet', icon: 'stethoscope' },
  other: { label: 'Other', icon: 'account-outline' },
};
