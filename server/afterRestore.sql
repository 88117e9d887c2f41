-- These posts may have gone out since the backup was made, so a person must look first.
update posts
set status = 'failed',
    error_code = 'unconfirmed',
    error_message = 'Ninefold was restored from a backup, so this post may be live. Look at the account, then choose "It is live" or "Try again".',
    step = null,
    look_at = null,
    claim = null,
    next_attempt_at = null
where publish_mode = 'auto'
  and status in ('scheduled', 'publishing')
  and scheduled_at <= now();

-- Devices keep the higher version of a post, and may hold ones made since the backup.
update posts set version = version + 10000;
