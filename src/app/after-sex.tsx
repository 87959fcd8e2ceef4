import type { ReactElement } from 'react';

import { AfterSexHelp } from '@/components/unprotectedSex/AfterSexHelp';
import { useGoBack } from '@/hooks/useGoBack';

export default function AfterSexScreen(): ReactElement {
  return <AfterSexHelp onBack={useGoBack()} />;
}
