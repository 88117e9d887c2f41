/** The part of a MediaItem that posting by hand needs. */
export interface Slide {
  id: string;
  type: 'photo' | 'video';
  url: string;
}

/** A slide in the gallery. It is plain JSON, so it can be stored. */
export interface SavedSlide {
  id: string;
  type: Slide['type'];
  /** `ph://` on iOS, `content://` on Android, the file's name in a browser. */
  uri: string;
}

export interface SaveRequest {
  /** All of the post's slides, in order. */
  slides: Slide[];
  /** Starts each file's name: `harbor.daily` gives `harbor.daily-01.jpg`. */
  name: string;
  /** These are left out, so that a second try makes no duplicates. */
  alreadySaved: SavedSlide[];
  onSaved(slide: SavedSlide): void;
}

export interface OpenRequest {
  network: 'photo' | 'shorttext';
  /** X's composer opens with it. Instagram takes no caption. */
  caption: string;
  slides: Slide[];
  saved: SavedSlide[];
}

export interface HandOff {
  /** Fills a bounded cache, most urgent slide first. It never rejects. */
  fetchAhead(slides: Slide[]): Promise<void>;
  /** Empties that cache. */
  forgetFetched(): Promise<void>;
  /** Call it from a tap. Rejects if a slide cannot be fetched or written. */
  save(request: SaveRequest): Promise<'saved' | 'denied' | 'cancelled'>;
  /** 'missing': the app is not installed. 'blocked': by a pop-up blocker. */
  open(request: OpenRequest): Promise<'opened' | 'missing' | 'blocked'>;
}
