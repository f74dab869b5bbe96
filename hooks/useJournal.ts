import { useMemo, useState } from 'react';
import { listJournalDays, type JournalFilter } from '@/lib/rules/journal';
import { useRecordsBy } from './useRecords';

const PAGE_SIZE = 60;

/** The pond's timeline, a page at a time, so that years of entries open as fast as a week. */
export function useJournal(pondId: string) {
  const tests = useRecordsBy('waterTest', 'pondId', pondId);
  const events = useRecordsBy('pondEvent', 'pondId', pondId);
  const [filter, setFilter] = useState<JournalFilter>('all');
  const [maxEntryCount, setMaxEntryCount] = useState(PAGE_SIZE);
  const days = useMemo(
    () => listJournalDays({ tests, events, filter, maxEntryCount }),
    [tests, events, filter, maxEntryCount]
  );
  const totalCount = tests.length + events.length;

  function loadMore() {
    if (maxEntryCount < totalCount) setMaxEntryCount(maxEntryCount + PAGE_SIZE);
  }

  return { days, isEmpty: totalCount === 0, filter, setFilter, loadMore };
}
