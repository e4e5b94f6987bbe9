import type { Industry } from '@spotlit/common/api';

import type { IconName } from '@/components/ui/Icon';

export const INDUSTRY_ICONS: Record<Industry, IconName> = {
  internet: 'code-slash',
  business_services: 'briefcase',
  finance: 'wallet',
  sales_marketing: 'megaphone',
  retail: 'storefront',
  hospitality: 'restaurant',
  manufacturing: 'cog',
  construction: 'hammer',
  real_estate: 'business',
  transport: 'bus',
  healthcare: 'medkit',
  education: 'school',
  media: 'color-palette',
  sports_leisure: 'basketball',
  personal_services: 'cut',
  public_service: 'shield-checkmark',
  science: 'flask',
  energy: 'flash',
  environment: 'earth',
  mining: 'diamond',
  agriculture: 'leaf',
};
