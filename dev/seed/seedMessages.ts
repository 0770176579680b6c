import { MINUTE_MS, toIsoString, type Message } from '@kilopost/domain';
import type { Database } from '../../backend/src/database/connection';
import { getTimeFromNow, getTimeOnDay } from './sampleTimes';
import type { Fleet } from './seedFleet';

type SampleMessage = [sentAt: string, role: Message['fromRole'], body: string];

function buildReadMessages(): SampleMessage[] {
  return [
    [
      getTimeOnDay(-9, '07:40'),
      'dispatcher',
      'Tyre change is booked for 14:00 at the depot.',
    ],
    [getTimeOnDay(-9, '07:52'), 'driver', 'OK'],
    [
      getTimeOnDay(-7, '11:05'),
      'driver',
      'Queue at the border, about 40 minutes.',
    ],
    [
      getTimeOnDay(-7, '11:09'),
      'dispatcher',
      'Thanks, I will tell the customer.',
    ],
    [getTimeOnDay(-7, '11:58'), 'driver', 'Moving again.'],
    [
      getTimeOnDay(-4, '15:20'),
      'dispatcher',
      'Please bring the signed CMRs to the office.',
    ],
    [
      getTimeOnDay(-3, '09:14'),
      'driver',
      'One pallet has torn wrap. I noted it on the CMR.',
    ],
    [
      getTimeOnDay(-3, '09:21'),
      'dispatcher',
      'Good. Send me a photo as well, please.',
    ],
    [
      getTimeOnDay(-2, '16:45'),
      'dispatcher',
      'Parking is reserved for tonight, booking 58213.',
    ],
    [getTimeOnDay(-2, '16:50'), 'driver', 'Thank you'],
    [
      getTimeOnDay(-1, '16:30'),
      'dispatcher',
      'Chilled load. Keep the trailer at +4 °C.',
    ],
    [getTimeOnDay(-1, '17:12'), 'driver', 'Understood. Trailer is pre-cooled.'],
    [getTimeFromNow(-1.5), 'driver', 'Leaving Plzeň now.'],
  ];
}

const UNREAD_MESSAGES = [
  { ageMin: 11, body: 'Nürnberg moved you to gate 3, ramp 12.' },
  { ageMin: 9, body: 'Can you take 6 empty pallets back?' },
];

export async function seedMessages(
  database: Database,
  { driverId, vehicleId }: Fleet,
): Promise<void> {
  await database
    .insertInto('messages')
    .values([
      ...buildReadMessages().map(([sentAt, role, body]) => ({
        vehicle_id: vehicleId,
        driver_id: driverId,
        from_role: role,
        body,
        sent_at: sentAt,
        read_at: toIsoString(Date.parse(sentAt) + MINUTE_MS),
      })),
      ...UNREAD_MESSAGES.map(({ ageMin, body }) => ({
        vehicle_id: vehicleId,
        body,
        sent_at: toIsoString(Date.now() - ageMin * MINUTE_MS),
      })),
    ])
    .execute();
}
