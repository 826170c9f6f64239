import type { Page, Route, WebSocketRoute } from '@playwright/test';

/**
 * Puts a switch between a page and the API. The browser's own offline mode leaves sockets open,
 * and would not let the page load again as an installed app does.
 */
export async function networkSwitch(page: Page) {
  let isCut = false;
  let answer: (route: Route) => unknown;
  const sockets: WebSocketRoute[] = [];
  await page.route('**/api/v1/**', (route) => (isCut ? answer(route) : route.continue()));
  await page.routeWebSocket(/\/api\/v1\/socket/, (socket) => {
    if (isCut) void socket.close();
    else sockets.push(socket, socket.connectToServer());
  });
  return {
    /** Calls fail at once, unless `how` answers them otherwise or leaves them hanging. */
    async cut(how = (route: Route): unknown => route.abort()) {
      answer = how;
      isCut = true;
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
    mend() {
      isCut = false;
    },
  };
}
