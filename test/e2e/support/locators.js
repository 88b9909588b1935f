export function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: true});
}

/** A row's name is its label followed by its description or value. */
export function getRow(page, label) {
  return page.getByRole('button', {name: new RegExp(`^${label}`)});
}

export function getHeading(page, name) {
  return page.getByRole('heading', {name});
}

export function getRadio(page, name) {
  return page.getByRole('radio', {name, exact: true});
}

export function getFolderCard(page, name) {
  return page.getByRole('button', {name: new RegExp(`^${name}, `)});
}
