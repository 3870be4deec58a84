import { PackageBrowser } from './PackageBrowser';

/** The packages of one queue, such as those on hold. */
export function StaffPackageListScreen({ route }) {
  const { title, filter, initialMode } = route.params;
  return <PackageBrowser back title={title} baseFilter={filter} initialMode={initialMode} />;
}
