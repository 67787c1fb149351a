import { useRuntime } from '@/contexts/RuntimeContext';
import { formatLocalDate, formatLocalDateTime } from '@/domain/time/formatTimestamp';

export interface TimestampFormat {
  formatDate(timestamp: string): string;
  formatDateTime(timestamp: string): string;
}

/** Formats timestamps in the device's time zone, with the Gregorian calendar. */
export function useTimestampFormat(): TimestampFormat {
  const { system } = useRuntime().services;
  return {
    formatDate: (timestamp) => formatLocalDate(timestamp, system.getTimeZone()),
    formatDateTime: (timestamp) => formatLocalDateTime(timestamp, system.getTimeZone()),
  };
}
