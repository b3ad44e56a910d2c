-- Each step of an import looks up its own plates, and a fine may be for an archived vehicle.
CREATE INDEX archived_vehicles_by_bare_plate ON vehicles (company_id, replace(plate, ' ', '')) WHERE archived;
