import { memo, type ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { LoadBoundary } from '@/src/components/feedback/LoadBoundary';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { useStores } from '@/src/contexts/StoresContext';
import { useEditorSession } from '@/src/hooks/records/useEditorSession';
import { useLoadedStore } from '@/src/hooks/useLoadedStore';
import type { EditorSource } from '@/src/models/records/editorSource';

import { DraftResumePrompt } from './DraftResumePrompt';
import { RecordEditor } from './RecordEditor';
import type { ScreenProps } from '../navigation/rootStack';

// Memoised because the screen renders on each draft write, which is each keystroke.
const EditorContent = memo(function EditorContent({ source }: { source: EditorSource }): ReactElement {
  const { session, resumeDraft, startFromSource } = useEditorSession(source);
  if (session) {
    return <RecordEditor session={session} />;
  }
  return (
    <ScrollScreen>
      <Text variant="bodyLarge">You have a draft that is not saved yet. Finish it or discard it first.</Text>
      <DraftResumePrompt onResume={resumeDraft} onDiscarded={startFromSource} />
    </ScrollScreen>
  );
});

export function RecordEditorScreen({ route }: ScreenProps<'RecordEditor'>): ReactElement {
  const { applicationRecords, recordDraft } = useStores();
  const states = [useLoadedStore(applicationRecords), useLoadedStore(recordDraft)];
  return (
    <LoadBoundary states={states} subject="records">
      <EditorContent source={route.params} />
    </LoadBoundary>
  );
}
