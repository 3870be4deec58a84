import { PackageBrowser } from './PackageBrowser';

/** The packages of one queue, such as those on hold. */
export function StaffPackageListScreen({ route }) {
  return <PackageBrowser back title={route.params.title} baseFilter={route.params.filter} />;
}
