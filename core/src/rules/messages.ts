/** i18next templates: the app translates them by code, and the server fills them in. */
export const ruleMessages = {
  timeMissing: 'Choose a date and a time',
  timeTooSoon: 'Choose a time at least {{minutes}} minutes ahead',
  timeSkipped:
    '{{time}} does not exist on that day, because daylight saving skips it. Choose another time',
  captionTooLong:
    '{{network}} takes at most {{max}} characters. Remove {{over}}',
  tooManyHashtags:
    '{{network}} takes at most {{max}} hashtags. Remove {{over}}',
  tooManyMentions:
    '{{network}} takes at most {{max}} mentions. Remove {{over}}',
  manyHashtags: '{{network}} advises at most {{max}} hashtags',
  mediaMissing: 'Add a photo or a video',
  contentMissing: 'Write some text or add a photo',
  carouselSize: 'Carousels hold 2–{{max}} items',
  tooManyPhotos: 'A post on {{network}} holds at most {{max}} photos',
  photoTooTall: 'Photo {{number}} is taller than 4:5',
  photoTooWide: 'Photo {{number}} is wider than 1.91:1',
  mixedShapes: '{{network}} cuts every slide to the shape of the first',
  fileTooLarge: 'Item {{number}} is over {{max}} MB. Use a smaller file',
  videoNotTaken:
    'Posts on {{network}} carry text and photos. Remove video {{number}}',
  videoLength:
    'Video {{number}} lasts {{seconds}} s. Use one of {{min}}–{{max}} s',
  videoCodec:
    '{{network}} refuses {{codec}}, which video {{number}} uses. Export it as H.264, or post by hand',
  videoSoundCodec:
    '{{network}} refuses {{codec}} sound, which video {{number}} has. Export it with AAC, or post by hand',
  videoSound:
    '{{network}} takes mono or stereo sound up to {{max}} kHz. Export video {{number}} again, or post by hand',
  videoWidth:
    'Video {{number}} is wider than {{max}} pixels. Export it at 1080p, or post by hand',
  videoFrameRate:
    'Video {{number}} has {{rate}} frames a second, and {{network}} takes {{min}}–{{max}}. Export it again, or post by hand',
  videoBitrate:
    'Video {{number}} is over {{max}} Mbit/s. Export it at a lower quality, or post by hand',
  publishing: 'This post is being published, so it cannot be changed',
  published: 'This post has already been published',
  unconfirmed:
    'This post may be live. Look at the account, then choose "It is live" or "Try again"',
} as const;

export type RuleCode = keyof typeof ruleMessages;
