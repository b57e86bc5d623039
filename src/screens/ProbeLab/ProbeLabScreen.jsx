import { useState } from 'react';
import { Lab } from './Lab';
import { LabHeader } from './LabHeader';
import { createLabSession } from './session/createLabSession';

export function ProbeLabScreen() {
  const [session] = useState(createLabSession);
  return <Lab session={session} header={<LabHeader />} hasTabBar />;
}
