import type { ReactElement } from 'react';
import { Button } from '../../../shared/components/Button';

/** Opens a `SkipSheet`, which the screen mounts. */
export function SkipButton(props: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return <Button variant="neutral" icon="debug-step-over" {...props} />;
}
