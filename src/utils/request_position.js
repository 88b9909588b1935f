const POSITION_OPTIONS = {timeout: 20000, maximumAge: 60000};

/** Resolves to `{lat, lng}` from a W3C-style `geolocation`, or to null. */
export function requestPosition(geolocation, options) {
  return new Promise(resolve =>
    geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      () => resolve(null),
      {...POSITION_OPTIONS, ...options},
    ),
  );
}
