import {
  DARK_THEME,
  FOREARM_PLANK,
  LIGHT_THEME,
  SEATED,
  STANDING,
  aimLimb,
  createPosterScene,
  createScene,
  extendPose,
  paintFrame,
} from '..';
import { createCamera } from '../drawing/camera';
import { getEnclosingCircle } from '../scene/bounds';
import { BIRD_DOG, JUMPING_JACK, PUSH_UP, animatePoses, createAnimation } from './fixtures';

const SHAPE_COUNT = 24;
const PATH_PATTERN = /^M[-\d MCLQZ]+$/;
const getViewSize = ({ viewBox }) => Number(viewBox.split(' ')[2]);

describe('paintFrame', () => {
  it.each(Object.entries({ PUSH_UP, BIRD_DOG, JUMPING_JACK }))(
    'paints the same number of valid shapes in every frame of %s',
    (_, animation) => {
      const scene = createScene(animation);
      const validShape = {
        path: expect.stringMatching(PATH_PATTERN),
        fill: expect.stringMatching(/^#[\da-f]{6}$/i),
      };
      for (let seconds = 0; seconds < scene.timeline.durationSeconds; seconds += 0.1) {
        expect(paintFrame(scene, seconds, DARK_THEME)).toEqual(Array(SHAPE_COUNT).fill(validShape));
      }
    },
  );

  it('paints the far leg before the near leg', () => {
    const fills = paintFrame(createScene(PUSH_UP), 0, DARK_THEME).map(({ fill }) => fill);
    const { near, far } = DARK_THEME.leggings;
    expect(fills.filter(fill => fill === near || fill === far)).toEqual([far, near, near]);
  });

  it('changes the picture during a long hold', () => {
    const scene = createScene(createAnimation([{ pose: FOREARM_PLANK, holdSeconds: 3 }]));
    expect(paintFrame(scene, 1.5, LIGHT_THEME)).not.toEqual(paintFrame(scene, 0, LIGHT_THEME));
  });
});

describe('createScene', () => {
  it('raises the camera by cameraPitch', () => {
    const { camera } = createScene({ ...PUSH_UP, cameraPitch: 30 });
    expect(camera.right.y).toBeCloseTo(0.5);
  });

  it.each([createScene, createPosterScene])(
    'draws a seated figure at the scale of a standing one in a circle (%p)',
    create => {
      const [seatedSize, standingSize] = [SEATED, STANDING].map(pose =>
        getViewSize(create(animatePoses([pose]), 'circle')),
      );
      expect(seatedSize / standingSize).toBeGreaterThan(0.9);
    },
  );
});

describe('createPosterScene', () => {
  it('paints an airborne pose', () => {
    const airborne = extendPose(STANDING, { y: 150, legs: aimLimb(90, { bend: 90 }) });
    const paths = paintFrame(createPosterScene(animatePoses([airborne])), 0, LIGHT_THEME).map(
      ({ path }) => path,
    );
    expect(paths).toEqual(Array(SHAPE_COUNT).fill(expect.stringMatching(PATH_PATTERN)));
  });

  it('crops tighter than the animation', () => {
    expect(getViewSize(createPosterScene(JUMPING_JACK))).toBeLessThan(
      getViewSize(createScene(JUMPING_JACK)),
    );
  });

  it('keeps the camera of an upright pose', () => {
    expect(createPosterScene(animatePoses([STANDING], 10)).camera).toEqual(createCamera(10));
  });

  it('turns the camera for a flat pose', () => {
    const { camera } = createPosterScene(animatePoses([FOREARM_PLANK], 10));
    expect(camera.right.x).toBeGreaterThan(createCamera(10).right.x);
  });
});

describe('getEnclosingCircle', () => {
  it('comes within 2% of the circumcircle of an equilateral triangle', () => {
    const discs = [0, 1, 2].map(index => {
      const angle = (2 * Math.PI * index) / 3;
      return { x: 100 * Math.sin(angle), y: 100 * Math.cos(angle), radius: 0 };
    });
    const { radius } = getEnclosingCircle(discs);
    expect(radius).toBeGreaterThanOrEqual(100);
    expect(radius).toBeLessThan(102);
  });
});
