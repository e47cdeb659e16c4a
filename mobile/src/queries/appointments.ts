import type { UseQueryResult } from '@tanstack/react-query';
import { findAppointment, findNextAppointment, listAppointments } from '@/db/repositories/appointments';
import type { Appointment } from '@/domain/entities';
import { getDayStart } from '@/domain/timeZones';
import { useLocale } from '@/providers/LocaleProvider';
import { useLocalQuery } from './localQueries';

const entities = ['appointment'] as const;

export function useAppointment(id: string): UseQueryResult<Appointment | null> {
  return useLocalQuery({
    entities,
    key: ['appointment', id],
    read: (database) => findAppointment(database, id),
  });
}

export function useAppointments(): UseQueryResult<Appointment[]> {
  return useLocalQuery({ entities, key: ['appointments'], read: listAppointments });
}

export function useNextAppointment(): UseQueryResult<Appointment | null> {
  const { today, timeZone } = useLocale();
  const todayStart = getDayStart(today, timeZone);
  return useLocalQuery({
    entities,
    key: ['nextAppointment', todayStart],
    read: (database) => findNextAppointment(database, todayStart),
  });
}
