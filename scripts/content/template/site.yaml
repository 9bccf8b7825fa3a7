# Fill in the blanks. docs/content-format.md explains every field.
# Each fact names a source from sources.yaml. Leave out what no source says: the app shows it as not surveyed.
name:
  en:
  ko:
type: # nature, beach, trail, museum, market or park
setting: # outdoor, indoor or mixed
position: # the step-free entrance, as [latitude, longitude]
address:
  en:
  ko:
description: # the first sentence says what the place is
  en:
  ko:
sources: # of the address and the description, as [one-source, another]
stepFree: # what makes the site barrier-free; remove this field if nothing does
  extent: # main, part, outdoorOnly or indoorOnly
  note:
    en:
    ko:
  sources:
# Add the phone, the hours and the features here, or in the spreadsheet once the fields above are filled in.
features: {}
