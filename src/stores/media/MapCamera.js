import clamp from 'lodash/clamp';
import memoize from 'lodash/memoize';
import {flow, getEnv, types} from 'mobx-state-tree';
import {
  MAX_ZOOM,
  MIN_ZOOM,
  projectPosition,
  WORLD_SIZE,
} from '../../rules/map/geometry.mjs';
import {loadScene} from '../../rules/map/scene';
import {toScreenPoint, toWorldPoint} from '../../rules/sketch/view';

// The scene extends this many pixels past each edge of the viewport.
const OVERSCAN = 128;
const MAX_SCENE_DRIFT = OVERSCAN * 0.75;
const MAX_SCENE_ZOOM_DRIFT = 0.5;
const INITIAL_POSITION = {lat: 25, lng: 10};

export const clampToWorld = point =>
  point.map(value => clamp(value, 0, WORLD_SIZE));

/**
 * The map's center and zoom.
 * A gesture moves `view` on every frame, but only shifts
 * the rendered `scene`, which is rebuilt when it no longer covers the view.
 */
export const MapCamera = types
  .model('MapCamera')
  .volatile(() => ({
    center: projectPosition(INITIAL_POSITION),
    zoom: MIN_ZOOM + 1,
    viewport: null,
    scene: null,
    scene_error: null,
    requested_view: null,
  }))
  .views(self => ({
    get view() {
      const [x, y] = self.center;
      return self.viewport && {x, y, scale: 2 ** self.zoom, ...self.viewport};
    },
    get is_scene_loading() {
      return self.scene?.view !== self.requested_view && !self.scene_error;
    },
    /** The transform, about its center, that aligns the scene with the view. */
    get scene_transform() {
      const {x, y, scale, width, height} = self.scene.view;
      const [screenX, screenY] = toScreenPoint(self.view, [x, y]);
      return [
        {translateX: screenX - width / 2},
        {translateY: screenY - height / 2},
        {scale: self.view.scale / scale},
      ];
    },
    get snapshot_inset() {
      const {width, height} = self.scene.view;
      return {x: OVERSCAN / width, y: OVERSCAN / height};
    },
  }))
  .actions(self => {
    const loadPack = memoize(async fileName =>
      JSON.parse(await getEnv(self).mapTiles.readPack(fileName)),
    );

    function setCamera(center, zoom) {
      self.center = clampToWorld(center);
      self.zoom = clamp(zoom, MIN_ZOOM, MAX_ZOOM);
    }

    function refreshSceneIfDrifted() {
      const {view, requested_view: sceneView} = self;
      const drift = Math.hypot(view.x - sceneView.x, view.y - sceneView.y);
      const zoomDrift = Math.abs(Math.log2(view.scale / sceneView.scale));
      if (
        drift * view.scale > MAX_SCENE_DRIFT ||
        zoomDrift > MAX_SCENE_ZOOM_DRIFT
      ) {
        self.refreshScene();
      }
    }

    return {
      refreshScene: flow(function* () {
        if (!self.view) {
          return;
        }
        const sceneView = {
          ...self.view,
          width: self.view.width + 2 * OVERSCAN,
          height: self.view.height + 2 * OVERSCAN,
        };
        self.requested_view = sceneView;
        self.scene_error = null;
        try {
          const scene = yield loadScene(sceneView, loadPack);
          if (self.requested_view === sceneView) {
            self.scene = scene;
          }
        } catch (error) {
          loadPack.cache.clear();
          self.scene_error = error;
        }
      }),

      setViewport(viewport) {
        self.viewport = viewport;
        return self.refreshScene();
      },

      moveTo(position, zoom) {
        setCamera(projectPosition(position), zoom);
        return self.refreshScene();
      },

      stepZoom(stepCount) {
        setCamera(self.center, Math.round(self.zoom) + stepCount);
        return self.refreshScene();
      },

      /** One frame of a drag. Call refreshScene when the gesture ends. */
      panBy(deltaX, deltaY) {
        const {x, y, scale} = self.view;
        setCamera([x - deltaX / scale, y - deltaY / scale], self.zoom);
        refreshSceneIfDrifted();
      },

      /** One frame of a pinch; the world point at `focalPoint` stays fixed. */
      scaleBy(factor, focalPoint) {
        const worldPoint = toWorldPoint(self.view, focalPoint);
        setCamera(self.center, self.zoom + Math.log2(factor));
        const [x, y] = toScreenPoint(self.view, worldPoint);
        self.panBy(focalPoint[0] - x, focalPoint[1] - y);
      },
    };
  });
