import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { STAGE_HREFS, useAccountStage } from '@/navigation/accountStage';

export default function IndexRoute(): ReactElement {
  return <Redirect href={STAGE_HREFS[useAccountStage()]} />;
}
