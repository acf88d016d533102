import calendar from "./calendar";
import common from "./common";
import compose from "./compose";
import errors from "./errors";
import events from "./events";
import moderation from "./moderation";
import notifications from "./notifications";
import onboarding from "./onboarding";
import post from "./post";
import premium from "./premium";
import profile from "./profile";
import search from "./search";
import settings from "./settings";
import validation from "./validation";

export default {
  calendar,
  common,
  compose,
  errors,
  events,
  moderation,
  notifications,
  onboarding,
  post,
  premium,
  profile,
  search,
  settings,
  validation,
};
