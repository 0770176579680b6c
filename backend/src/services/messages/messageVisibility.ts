// A driver sees those messages of their vehicle that were sent during one of their
// assignments, that they wrote or read, or that no driver has read yet.

export const IS_UNREAD = `from_role = 'dispatcher' and read_at is null`;

export const IS_DURING_ASSIGNMENT = `sent_at
  between date_trunc('milliseconds', assignment.start_at)
  and coalesce(assignment.end_at::timestamptz, 'infinity')`;
