const EVERYONE = ['/', '/notifications', '/notifications/settings', '/profile'];
const FLEET = [
  ...EVERYONE,
  ...['/service-requests', '/documents', '/documents/new', '/threads', '/maintenance-plans', '/fines'],
  ...['/incidents', '/expenses', '/policies', '/support-tickets', '/service-requests/new'],
];

/** By role, the screens that need no record, and so exist in a new company too. */
export const MODULE_PATHS = {
  support: EVERYONE,
  driver: [
    ...FLEET,
    '/glovebox',
    '/incidents/new?kind=accident',
    '/support-tickets/new',
    '/profile/password',
    '/outbox',
  ],
  admin: [
    ...FLEET,
    ...['/agenda', '/vehicles', '/workshops', '/odometer-readings', '/members', '/members/invite'],
    ...['/deletion-requests', '/company', '/server', '/documents/renew', '/documents/settings', '/import/documents'],
    ...['vehicles', 'workshops', 'maintenance-plans', 'expenses', 'fines', 'policies'].map((name) => `/${name}/edit`),
  ],
};

/** By role: a list, and the screens of its first record besides that record's own. `:id` stands for the record. */
const RECORD_PATHS = {
  support: { '/support-tickets': [] },
  driver: {
    '/service-requests?status=scheduled': ['/service-requests/:id/ask-to-move', '/service-requests/:id/cancel'],
    '/vehicles': ['/vehicles/:id/odometer', '/odometer-readings?vehicleId=:id'],
    '/fines': ['/fines/:id/mark-paid', '/fines/:id/dispute'],
    '/policies': [],
    '/support-tickets': [],
  },
  admin: {
    '/service-requests?status=new': ['/service-requests/:id/book', '/service-requests/:id/edit'],
    '/service-requests?status=scheduled': ['/service-requests/:id/book'],
    '/service-requests?status=in_progress': ['/service-requests/:id/progress', '/service-requests/:id/complete'],
    '/service-requests?status=done': ['/service-requests/:id/correct-cost'],
    '/documents': ['/documents/:id/edit', '/documents/:id/renew'],
    '/vehicles': ['/documents/of/vehicle/:id', '/vehicles/edit?id=:id', '/service-requests/new?vehicleId=:id'],
    '/policies': ['/policies/:id/acks'],
    '/maintenance-plans': [],
    '/fines': [],
    '/fines?status=paid': ['/fines/:id/correct-payment', '/fines/:id/reopen'],
    '/incidents': ['/incidents/:id/correct'],
    '/threads': [],
    '/members': [],
    '/deletion-requests': [],
    '/support-tickets': [],
  },
};

/** The address of every screen that a member of the demo company has. */
export async function pathsFor({ api, role }) {
  const paths = [...MODULE_PATHS[role]];
  for (const [list, others] of Object.entries(RECORD_PATHS[role])) {
    const [{ userId, id = userId }] = (await api(list)).items;
    paths.push(...[`${list.replace(/\?.*/, '')}/:id`, ...others].map((path) => path.replace(':id', id)));
  }
  return paths;
}
