import type { ReactElement } from 'react';
import type { Tone } from '../theme';
import { Disc } from './Disc';

export function Avatar({
  name,
  tone,
}: {
  name: string;
  tone?: Tone;
}): ReactElement {
  return <Disc text={getInitials(name)} tone={tone} />;
}

function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}
