import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { PACKED_TILES } from './pack-tiles';

// Valhalla writes its settings with a Python script, which operators may not have. It also insists on limits for
// every kind of travel and request, used or not, and crashes when some are missing.

const TRAVEL_LIMITS = {
  max_distance: 5_000_000,
  max_locations: 2,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
};

const SERVICE_LIMITS = {
  auto: TRAVEL_LIMITS,
  taxi: TRAVEL_LIMITS,
  pedestrian: { ...TRAVEL_LIMITS, min_multimodal_walking_distance: 1, max_multimodal_walking_distance: 1 },
  isochrone: {
    max_contours: 1,
    max_time_contour: 1,
    max_distance_contour: 1,
    max_distance: 1,
    max_locations: 1,
  },
  trace: {
    max_distance: 1,
    max_gps_accuracy: 1,
    max_search_radius: 1,
    max_shape: 1,
    max_alternates: 1,
    max_alternates_shape: 1,
  },
  skadi: { max_shape: 1, min_resample: 10 },
  status: { allow_verbose: false },
  max_alternates: 0,
  max_exclude_locations: 0,
  max_exclude_polygons_length: 0,
  max_exclude_polygons_vertices: 0,
  max_radius: 200,
  max_reachability: 100,
  max_timedep_distance: 0,
  max_timedep_distance_matrix: 0,
  max_distance_disable_hierarchy_culling: 0,
  min_linear_cost_factor: 1,
  max_linear_cost_edges: 0,
};

/** A point further than this from every road is off the graph. Valhalla's own default is 35 km. */
export const SEARCH_CUTOFF_M = 300;

export function valhallaSettings(graphFolder: string): Record<string, unknown> {
  const packed = join(graphFolder, PACKED_TILES);
  return {
    logging: { type: '' },
    mjolnir: {
      tile_dir: graphFolder,
      // Tiles are loose while they are being built, and in imports by release 1.0.0.
      ...(existsSync(packed) && { tile_extract: packed }),
      // Two threads build, which leaves a running server some of the machine.
      concurrency: 2,
      id_table_size: 1_000_000,
      include_bicycle: false,
      include_pedestrian: false,
      data_processing: { use_admin_db: false },
      // The default cache reserves 8 MB a thread for an index of the whole planet.
      use_simple_mem_cache: true,
      max_cache_size: 256 * 2 ** 20,
    },
    loki: {
      actions: ['route'],
      use_connectivity: false,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: SEARCH_CUTOFF_M,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: {},
    meili: { default: { breakage_distance: 2000 }, grid: { size: 500, cache_size: 1 } },
    service_limits: SERVICE_LIMITS,
  };
}
