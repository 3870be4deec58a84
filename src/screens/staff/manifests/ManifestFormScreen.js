import { FormSkeleton } from '../../../components/feedback/FormSkeleton';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useManifest } from '../../../hooks/manifests';
import { ManifestForm } from './ManifestForm';

/** Params: `manifestId` edits that manifest; without it the screen creates one. */
export function ManifestFormScreen({ route }) {
  const manifestId = route.params?.manifestId;
  return manifestId ? <ManifestEditor manifestId={manifestId} /> : <ManifestForm />;
}

function ManifestEditor({ manifestId }) {
  const manifestQuery = useManifest(manifestId);
  if (manifestQuery.data) return <ManifestForm manifest={manifestQuery.data} />;

  return (
    <Screen header={<Header back title="Edit manifest" />}>
      <QueryView query={manifestQuery} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
