import appointments from './appointments.json';
import auth from './auth.json';
import calendarFeed from './calendarFeed.json';
import common from './common.json';
import desk from './desk.json';
import disputes from './disputes.json';
import errors from './errors.json';
import formats from './formats.json';
import messages from './messages.json';
import moderation from './moderation.json';
import nearby from './nearby.json';
import newRequest from './newRequest.json';
import notifications from './notifications.json';
import offers from './offers.json';
import pickers from './pickers.json';
import places from './places.json';
import professionals from './professionals.json';
import profileEditor from './profileEditor.json';
import rebooking from './rebooking.json';
import requests from './requests.json';
import results from './results.json';
import reschedules from './reschedules.json';
import reviews from './reviews.json';
import schedule from './schedule.json';
import settings from './settings.json';
import support from './support.json';
import writes from './writes.json';

export const el = {
  appointments,
  auth,
  calendarFeed,
  common,
  desk,
  disputes,
  errors,
  formats,
  messages,
  moderation,
  nearby,
  newRequest,
  notifications,
  offers,
  pickers,
  places,
  professionals,
  profileEditor,
  rebooking,
  requests,
  results,
  reschedules,
  reviews,
  schedule,
  settings,
  support,
  writes,
};
