/** Returns the row whose text starts with that of `key`. */
export function getRow(app, key) {
  return app.page.getByRole('button', {name: new RegExp(`^${app.t(key)}`)});
}

export function pressRow(app, key) {
  return getRow(app, key).click();
}
