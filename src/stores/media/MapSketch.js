import isEqual from 'lodash/isEqual';
import {flow, getEnv, types} from 'mobx-state-tree';
import {unprojectPoint} from '../../rules/map/geometry.mjs';
import {parseStrokes, serializeStrokes} from '../../rules/sketch/strokes_json';
import {toWorldPoint} from '../../rules/sketch/view';
import {clampToWorld, MapCamera} from './MapCamera';
import {Sketch} from './Sketch';

const REGION_ZOOM = 7;

/** A map being attached. `pin` is `{lat, lng, label}` or null. */
export const MapSketch = types
  .compose('MapSketch', Sketch, MapCamera)
  .volatile(() => ({
    kind: 'map',
    pin: null,
    saved_pin: null,
    device_position: null,
    is_locating: false,
    is_drawing: false,
  }))
  .views(self => ({
    get can_save() {
      return self.scene !== null && !self.scene_error;
    },
    get has_changes() {
      return self.can_undo || !isEqual(self.pin, self.saved_pin);
    },
    get attachment_fields() {
      const {lat, lng} = unprojectPoint(self.center);
      return {
        mapLat: lat,
        mapLng: lng,
        mapZoom: self.zoom,
        pinLat: self.pin?.lat ?? null,
        pinLng: self.pin?.lng ?? null,
        pinLabel: self.pin?.label || null,
        strokesJson: serializeStrokes(self.strokes, self.viewport),
      };
    },
  }))
  .actions(self => ({
    afterCreate() {
      if (!self.source_attachment_id) {
        self.centerOnDevice();
      }
    },

    loadAttachment(attachment) {
      const {mapLat, mapLng, mapZoom, pinLat, pinLng, pinLabel} = attachment;
      self.loadStrokes(parseStrokes(attachment.strokesJson).strokes);
      self.moveTo({lat: mapLat, lng: mapLng}, mapZoom);
      if (Number.isFinite(pinLat)) {
        self.pin = {lat: pinLat, lng: pinLng, label: pinLabel ?? ''};
        self.saved_pin = self.pin;
      }
    },

    /** Resolves to false if the device has no position. */
    centerOnDevice: flow(function* () {
      const {center, pin, strokes} = self;
      self.is_locating = true;
      const position = yield getEnv(self).location.getPosition();
      self.is_locating = false;
      self.device_position = position;
      // Geolocation can take seconds, and must not move an edited map.
      const isUnmodified =
        center === self.center && pin === self.pin && strokes === self.strokes;
      if (position && isUnmodified) {
        yield self.moveTo(position, Math.max(self.zoom, REGION_ZOOM));
      }
      return position !== null;
    }),

    toggleDrawing() {
      self.is_drawing = !self.is_drawing;
    },

    /** Drops the pin, or moves it together with its label. */
    dropPin(screenPoint = [self.view.width / 2, self.view.height / 2]) {
      const worldPoint = clampToWorld(toWorldPoint(self.view, screenPoint));
      self.pin = {...unprojectPoint(worldPoint), label: self.pin?.label ?? ''};
    },

    setPinLabel(label) {
      self.pin = {...self.pin, label};
    },

    removePin() {
      self.pin = null;
    },

    showSavedPin({lat, lng, label, zoom}) {
      self.pin = {lat, lng, label};
      return self.moveTo(self.pin, zoom);
    },
  }));
