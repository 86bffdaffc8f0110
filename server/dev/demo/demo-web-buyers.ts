import type { ExternalBuyer } from '../../src/modules/external-records/schemas.ts';

/** One per buyer: the customer list is alphabetical, so a repeated first word would stand out. */
const BRAND_NAMES = `
  Beacon Foghorn Larch Willow Granite Eastbank Timberline Uplands Marsh Osprey Quartz Redwood
  Sagebrush Hemlock Inlet Jetty Kingfisher Lantern Meadow Nettle Overlook Pinecone Quarry Rainier
  Sequoia Trillium Umpqua Valley Westwind Yarrow Zephyr Canyon Dunes Elkhorn Fernhill Glacier
  Highland Ivy Jasper Keystone Lighthouse Maple Nimbus Oakridge Prairie Ravine Spruce Thistle
  Union Vista Walnut Evergreen Falcon Garnet Hazel Indigo Laurel Millpond Otter Poplar
  Rosewood Sitka Tamarack Vineyard Wildwood Ember Flint Gorge Hilltop Lupine Mesa Obsidian
  Pelican Ridgeway Starling Tern Wren Foxglove Goldfinch Horizon Lookout Madrone Plover Sorrel`
  .trim()
  .split(/\s+/);
const TRADE_NAMES = [
  'Bikes',
  'Signs',
  'Pottery',
  'Stage Sets',
  'Landscaping',
  'Plumbing',
  'Woodworks',
  'Renovations',
  'Flooring',
  'Welding',
];

export function getWebBuyerName(index: number): string {
  return `${BRAND_NAMES[index % BRAND_NAMES.length]} ${TRADE_NAMES[index % TRADE_NAMES.length]}`;
}

export function buildWebBuyer(name: string): ExternalBuyer & { externalId: string } {
  const handle = name.replaceAll(' ', '').toLowerCase();
  return { externalId: handle, name, email: `hello@${handle}.example` };
}
