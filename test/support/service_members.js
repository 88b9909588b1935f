import {SERVICE_INTERFACES, SERVICE_VIEWS} from '../../src/services/interfaces';

/** The property path of every method and view that an entry point must supply. */
export const SERVICE_MEMBER_PATHS = [
  ...Object.entries(SERVICE_INTERFACES).flatMap(([serviceName, methodNames]) =>
    methodNames.map(methodName => [serviceName, methodName]),
  ),
  ...SERVICE_VIEWS.map(viewName => [viewName]),
];

/** Uses no closure, so that Playwright can run it in the page. */
export function listMissingMembers(services, memberPaths) {
  return memberPaths
    .filter(path => !path.reduce((object, key) => object?.[key], services))
    .map(path => path.join('.'));
}
