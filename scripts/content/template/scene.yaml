alt: # what the cover picture shows, for people who cannot see it
  en:
  ko:
