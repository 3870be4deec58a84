import { PackageBrowser } from './PackageBrowser';

export function StaffPackagesScreen() {
  return <PackageBrowser title="Packages" />;
}
