import type { FastifyInstance } from 'fastify';
import { claimedAddresses } from '@/types/claimedAddresses';
import type { PasskeySite } from '@/types/passkeys';
import type { Context } from '../platform/context';
import { Problem } from '../platform/problems';
import type { Settings } from '../platform/settings';

/** Settings may hold a certificate's SHA-256 with or without colons, in either case. */
function fingerprintsOf({ phoneApps }: Settings): Buffer[] {
  return phoneApps.androidFingerprints.map((hex) => Buffer.from(hex.replaceAll(':', ''), 'hex'));
}

/** Browsers and iOS name the site. An Android app names the certificate that signed it. */
export function passkeyOrigins(settings: Settings): string[] {
  return [
    new URL(settings.publicUrl).origin,
    ...fingerprintsOf(settings).map((hash) => `android:apk-key-hash:${hash.toString('base64url')}`),
  ];
}

export function passkeySite({ publicUrl, phoneApps }: Settings): PasskeySite {
  const { appleAppId, androidPackage, androidFingerprints } = phoneApps;
  return {
    origin: new URL(publicUrl).origin,
    phoneApps: [
      ...(appleAppId ? ['ios'] : []),
      ...(androidPackage && androidFingerprints.length > 0 ? ['android'] : []),
    ],
  };
}

/** The files by which iOS and Android let the apps use this domain's passkeys and open its links. */
export function serveAssociationFiles(app: FastifyInstance, { settings }: Context): void {
  app.get('/.well-known/apple-app-site-association', async () => {
    const { appleAppId } = settings.phoneApps;
    if (!appleAppId) throw new Problem(404, 'No iOS app is set up for this server.');
    const components = claimedAddresses.map((path) => ({ '/': path.replace(':id', '*') }));
    return {
      webcredentials: { apps: [appleAppId] },
      applinks: { details: [{ appIDs: [appleAppId], components }] },
    };
  });

  app.get('/.well-known/assetlinks.json', async () => {
    const { androidPackage } = settings.phoneApps;
    if (!androidPackage) throw new Problem(404, 'No Android app is set up for this server.');
    return [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: androidPackage,
          sha256_cert_fingerprints: fingerprintsOf(settings).map((hash) =>
            hash
              .toString('hex')
              .toUpperCase()
              .replace(/..(?=.)/g, '$&:'),
          ),
        },
      },
    ];
  });
}
