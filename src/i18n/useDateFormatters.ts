import dayjs from 'dayjs';
import 'dayjs/locale/ja';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const getStartOfTodayMs = () => dayjs().startOf('day').valueOf();

/** Formats ISO timestamps in the current language. The caller re-renders when the app resumes on a later day. */
export function useDateFormatters() {
  const { t, i18n } = useTranslation();
  const today = dayjs(useSyncExternalStore(subscribeToAppState, getStartOfTodayMs));
  const parseTimestamp = (timestamp: string) => dayjs(timestamp).locale(i18n.language);

  /** Returns "today" and the like for a near day, and adds the year only when it is not the current one. */
  function formatDay(timestamp: string, style: 'day' | 'weekday'): string {
    const date = parseTimestamp(timestamp);
    if (date.isSame(today, 'day')) return t('date.today');
    if (date.isSame(today.subtract(1, 'day'), 'day')) return t('date.yesterday');
    if (date.isSame(today.add(1, 'day'), 'day')) return t('date.tomorrow');
    return date.format(date.isSame(today, 'year') ? t(`date.${style}`) : t(`date.${style}WithYear`));
  }

  const formatTime = (timestamp: string) => parseTimestamp(timestamp).format('HH:mm');

  return {
    formatDay,
    formatTime,
    formatDayAndTime: (timestamp: string) =>
      t('date.dayAndTime', { day: formatDay(timestamp, 'weekday'), time: formatTime(timestamp) }),
    formatFullDate: (timestamp: string) => parseTimestamp(timestamp).format(t('date.weekdayWithYear')),
  };
}
