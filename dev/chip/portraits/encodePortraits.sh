#!/bin/sh
# Encodes the SVG files of this directory into portraits.json. Needs rsvg-convert, ImageMagick and opj_compress.
set -eu
cd "$(dirname "$0")"
temporary_directory=$(mktemp -d)
trap 'rm -r "$temporary_directory"' EXIT

# Prints NAME.svg as base64. Usage: encode_portrait NAME jpg|jp2 [OPJ_COMPRESS_OPTION]...
encode_portrait() {
  bitmap="$temporary_directory/$1.ppm"
  output="$temporary_directory/$1.$2"
  rsvg-convert --width 360 --height 463 "$1.svg" | convert png:- "$bitmap"
  shift 2
  case "$output" in
    *.jpg) convert "$bitmap" -quality 75 "$output" ;;
    *.jp2) opj_compress -i "$bitmap" -o "$output" -I "$@" >/dev/null ;;
  esac
  base64 <"$output" | tr -d '\n'
}

# "-M 1" selects the arithmetic coding bypass, which the app's decoder lacks.
cat >portraits.json <<JSON
{
  "female": [
    "$(encode_portrait female-1 jp2 -r 50)",
    "$(encode_portrait female-2 jpg)",
    "$(encode_portrait female-3 jp2 -r 50)"
  ],
  "male": [
    "$(encode_portrait male-1 jpg)",
    "$(encode_portrait male-2 jp2 -r 50)",
    "$(encode_portrait male-3 jpg)"
  ],
  "undisplayable": "$(encode_portrait female-1 jp2 -r 400 -M 1)"
}
JSON
