const first = Number(process.env.PORT ?? 3000);

/** Fixed, since links to the stand-ins are stored with posts. `PORT` moves them all. */
export const ports = {
  app: first,
  console: first + 1,
  instagram: first + 2,
  x: first + 3,
  push: first + 4,
};
