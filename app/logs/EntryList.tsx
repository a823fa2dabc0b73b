import { type ReactElement, type ReactNode, useMemo } from 'react';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { FreeLimitNotice } from '@/src/components/feedback/FreeLimitNotice';
import { LoadBoundary } from '@/src/components/feedback/LoadBoundary';
import { UnreadableDataWarning } from '@/src/components/feedback/UnreadableDataWarning';
import { ListScreen } from '@/src/components/layout/ListScreen';
import { useIsPro } from '@/src/hooks/useIsPro';
import { useLoadedStore } from '@/src/hooks/useLoadedStore';
import { canAddEntry, FREE_ENTRY_LIMITS, type LimitedLog } from '@/src/models/access';
import type { LogEntry } from '@/src/models/logEntry';
import { sortEntriesNewestFirst } from '@/src/models/logs/entryOrder';
import type { LogStore } from '@/src/stores/logs/logStore';
import { isFullyLoaded } from '@/src/stores/storage/collectionSlice';

import { useEntryGate } from '../navigation/useEntryGate';

interface EntryListProps<Entry extends LogEntry> {
  log: LimitedLog;
  store: LogStore<Entry>;
  /** What the log holds, in the user's words: "calibrations". */
  subject: string;
  emptyIcon: string;
  emptyMessage: string;
  addLabel: string;
  header?: ReactNode;
  renderEntry: (entry: Entry) => ReactElement;
  onAdd: () => void;
}

/** The body of a log's history screen. It loads the log and lists it newest first. */
export function EntryList<Entry extends LogEntry>({
  log,
  store,
  subject,
  emptyIcon,
  emptyMessage,
  addLabel,
  header,
  renderEntry,
  onAdd,
}: EntryListProps<Entry>): ReactElement {
  const isPro = useIsPro();
  const collection = useLoadedStore(store);
  const openEditorIfAllowed = useEntryGate(log, store);
  const entries = useMemo(() => sortEntriesNewestFirst(collection.items), [collection.items]);

  return (
    <LoadBoundary states={[collection]} subject={subject}>
      <ListScreen
        items={entries}
        getKey={(entry) => entry.id}
        renderItem={renderEntry}
        header={
          <>
            <UnreadableDataWarning collection={collection} subject={subject} />
            {!isPro && <FreeLimitNotice entryCount={entries.length} limit={FREE_ENTRY_LIMITS[log]} />}
            {header}
          </>
        }
        emptyState={
          isFullyLoaded(collection) ? (
            <EmptyState icon={emptyIcon} title="Add your first record" message={emptyMessage} />
          ) : undefined
        }
        footer={
          <ActionButton
            label={addLabel}
            icon={canAddEntry(log, entries.length, isPro) ? 'plus' : 'lock-outline'}
            onPress={() => openEditorIfAllowed(onAdd)}
          />
        }
      />
    </LoadBoundary>
  );
}
