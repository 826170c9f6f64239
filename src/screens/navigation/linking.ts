import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { linkSource } from '@/helpers/device/addressBar';
import { serverUrl } from '@/helpers/device/serverUrl';
import { tabsRouteName } from '@/hooks/navigation';
import { addresses, publicJobAddress, tabAddresses, type ScreenName } from '@/types/addresses';
import type { Role } from '@/types/vocabulary';
import { screensFor } from './allScreens';

/** A job's shared links open its own screen for each side, also in the phone app. */
const aliases: Partial<Record<ScreenName, string[]>> = {
  Job: [publicJobAddress],
  Applicants: [publicJobAddress, addresses.Job],
};

/** An address that is not for this role leads to its home. */
export function linkingFor(role: Role): LinkingOptions<ParamListBase> {
  const paths = screensFor(role).map(({ name }): [string, object] => [
    name,
    { path: addresses[name].slice(1), alias: aliases[name]?.map((other) => other.slice(1)) ?? [] },
  ]);
  return {
    ...linkSource,
    prefixes: ['radiologymarketplace://', serverUrl],
    config: {
      // Puts the tabs under a linked page, so that Back has somewhere to go.
      initialRouteName: tabsRouteName,
      screens: {
        [tabsRouteName]: {
          screens: Object.fromEntries(paths.filter(([name]) => name in tabAddresses)),
        },
        ...Object.fromEntries(paths.filter(([name]) => !(name in tabAddresses))),
      },
    } as LinkingOptions<ParamListBase>['config'],
  };
}
