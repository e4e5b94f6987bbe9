import type { Course, Lesson } from '@spotlit/common/api';
import { fireEvent, screen } from '@testing-library/react-native';

import { getRequests, stubApi, stubApiError, stubApiPending } from './support/api';
import {
  advanceTime,
  emitChange,
  fillField,
  getPathname,
  pressButton,
  renderRoute,
} from './support/renderRoute';
import { recruiter } from './support/users';

const article: Lesson = {
  id: 'article',
  kind: 'article',
  title: 'Say what you did',
  blocks: [{ type: 'script', text: 'My part was refunds.' }],
  mediaUrl: null,
  durationSeconds: 100,
  position: 0,
  isCompleted: false,
};
const video: Lesson = {
  ...article,
  id: 'video',
  kind: 'video',
  title: 'Four parts',
  mediaUrl: '/media?signature=1',
};
const course: Course = {
  id: 'star',
  category: 'interviewing',
  competency: 'communication',
  title: 'Answer with a story',
  summary: 'Prove what you can do.',
  cover: { motif: 'star', palette: 'violet', backdrop: 'beam' },
  points: 20,
  lessonCount: 2,
  durationSeconds: 200,
  completedLessonCount: 0,
  status: 'not_started',
  lastLessonId: null,
  lessons: [video, article],
};

const createPage = (items: Course[]) => ({ items, nextCursor: null });
const getLastProgress = () => getRequests('saveLessonProgress').at(-1)?.body;

function openLesson(lesson: Lesson) {
  stubApi('getCourse', { ...course, lessons: [lesson] });
  return renderRoute(`/courses/star/lessons/${lesson.id}`);
}

beforeEach(() => {
  stubApi('listCourses', createPage([course]));
  stubApi('listMyCourses', createPage([]));
  stubApi('getCourseCounts', {
    courseCount: 1,
    lessonCount: 2,
    categories: [{ category: 'interviewing', courseCount: 1 }],
  });
  stubApi('getCourse', course);
  stubApi('saveLessonProgress', { hasCompletedCourse: false, awardedPoints: 0 });
});

describe('catalog', () => {
  test("shows the server's counts", async () => {
    await renderRoute('/courses');

    expect(await screen.findByText('1 course · 2 lessons')).toBeOnTheScreen();
  });

  test('sends the category and the search text', async () => {
    await renderRoute('/courses');

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Interviewing · 1' }));
    await fillField('Search courses', ' story ');
    await advanceTime(300);

    expect(getRequests('listCourses').at(-1)?.query).toEqual({
      category: 'interviewing',
      search: 'story',
    });
  });

  test('offers all courses when nothing matches', async () => {
    stubApi('listCourses', createPage([]));
    await renderRoute('/courses');

    await fillField('Search courses', 'xyz');
    await advanceTime(300);

    expect(await screen.findByRole('button', { name: 'Show all courses' })).toBeOnTheScreen();
  });

  test('shows a skeleton while loading', async () => {
    stubApiPending('listCourses');
    await renderRoute('/courses');

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  test('offers Retry after an error', async () => {
    stubApiError('listCourses', 400, 'invalid_request');
    await renderRoute('/courses');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('opens a course for a recruiter', async () => {
    await renderRoute('/employer/courses', { user: recruiter });

    await pressButton(/Answer with a story/);

    expect(await screen.findByRole('button', { name: 'Start course' })).toBeOnTheScreen();
  });

  test('says when no course is in progress', async () => {
    await renderRoute('/my-courses');

    expect(await screen.findByText('No courses in progress')).toBeOnTheScreen();
  });

  test('shows courses on Home', async () => {
    await renderRoute('/home');

    expect(await screen.findByText('Answer with a story')).toBeOnTheScreen();
  });
});

describe('course', () => {
  test('continues with the lesson that was left', async () => {
    stubApi('getCourse', { ...course, status: 'in_progress', lastLessonId: 'article' });
    await renderRoute('/courses/star');

    await pressButton('Continue');

    expect(getPathname()).toBe('/courses/star/lessons/article');
  });

  test('says that it was unpublished', async () => {
    stubApiError('getCourse', 404, 'course_not_found');
    await renderRoute('/courses/star');

    expect(await screen.findByText('This course is no longer available.')).toBeOnTheScreen();
  });
});

describe.each(['video', 'audio'] as const)('%s lesson', (kind) => {
  const lesson = { ...video, kind };

  test('starts at the saved position', async () => {
    await openLesson({ ...lesson, position: 0.4 });

    expect(await screen.findByTestId('player')).toHaveProp('startSeconds', 40);
  });

  test('saves the position while playing', async () => {
    await openLesson(lesson);

    fireEvent(await screen.findByTestId('player'), 'progress', {
      positionSeconds: 25,
      durationSeconds: 100,
    });
    await advanceTime(5000);

    expect(getLastProgress()).toEqual({ position: 0.25 });
  });

  test('is completed by playing to the end', async () => {
    await openLesson(lesson);

    fireEvent(await screen.findByTestId('player'), 'end');
    await advanceTime(0);

    expect(getLastProgress()).toEqual({ position: 1, isCompleted: true });
  });

  test('keeps its source when the signature is renewed', async () => {
    await openLesson(lesson);
    await screen.findByTestId('player');

    stubApi('getCourse', { ...course, lessons: [{ ...lesson, mediaUrl: '/media?signature=2' }] });
    await emitChange('courses');
    await advanceTime(1000);

    expect(screen.getByTestId('player')).toHaveProp('uri', 'http://api.test/media?signature=1');
  });

  test('plays from a renewed URL on Retry', async () => {
    await openLesson(lesson);
    fireEvent(await screen.findByTestId('player'), 'error');
    stubApi('getCourse', { ...course, lessons: [{ ...lesson, mediaUrl: '/media?signature=2' }] });

    await pressButton('Retry');

    expect(await screen.findByTestId('player')).toHaveProp(
      'uri',
      'http://api.test/media?signature=2',
    );
  });
});

test('an audio lesson skips forward by 15 seconds', async () => {
  const { devices } = await openLesson({ ...video, kind: 'audio', position: 0.1 });

  await pressButton('Forward 15 seconds');

  expect(devices.playback.handle.seekTo).toHaveBeenCalledWith(25);
});

describe('article lesson', () => {
  async function scrollHalfway() {
    fireEvent.scroll(await screen.findByTestId('lesson-content'), {
      nativeEvent: {
        contentOffset: { y: 200 },
        contentSize: { height: 1000 },
        layoutMeasurement: { height: 600 },
      },
    });
  }

  test('sends a position that was reached offline after reconnecting', async () => {
    const { devices } = await openLesson(article);
    await screen.findByText('My part was refunds.');
    await devices.network.setOnline(false);
    await scrollHalfway();
    await advanceTime(5000);

    await devices.network.setOnline(true);
    await advanceTime(5000);

    expect(getLastProgress()).toEqual({ position: 0.5 });
  });

  test('shows the points when it completes the course', async () => {
    stubApi('saveLessonProgress', { hasCompletedCourse: true, awardedPoints: 20 });
    await openLesson(article);

    await pressButton('Complete lesson');

    expect(await screen.findByText('+20 points')).toBeOnTheScreen();
  });

  test('stays open when completion fails', async () => {
    stubApiError('saveLessonProgress', 500, 'internal_error');
    await openLesson(article);

    await pressButton('Complete lesson');

    expect(getPathname()).toBe('/courses/star/lessons/article');
  });
});
