import { addresses, publicJobAddress } from './addresses';

/** What the phone apps open in place of a browser. Other pages, such as Privacy, are the server's. */
export const claimedAddresses = [...Object.values(addresses), publicJobAddress];
