// Invented outlets and stories, newest first. A line is "title | summary".
export const ENGLISH_OUTLETS = [
  {
    id: 'meridian-wire',
    name: 'Meridian Wire',
    stories: `
Floods hit Valencia | A night of heavy rain closed underpasses and two metro lines. Crews are pumping out garages near the old riverbed, and schools will stay shut until the weekend. No injuries have been reported.
Mild earthquake rattles Tokyo, trains resume | The magnitude 4.8 tremor stopped bullet trains for twelve minutes while tracks were checked. There was no damage and no tsunami warning.
Nairobi puts 200 electric buses on the road | The buses were assembled locally and charge overnight on geothermal power. Fares will stay the same for the first year.
Record early voting in Canada election | More than a third of voters have already cast ballots. Officials added weekend hours and mobile polling stations in remote communities.
São Paulo opens its longest metro line | Fifteen new stations cut a ninety-minute bus trip to twenty-three minutes. Rides are free for the first week.
Sydney ferries go all-electric | The last diesel boat made its farewell crossing to a chorus of horns. Its replacement recharges at the wharf in eight minutes.
Monsoon reaches Mumbai a week early | Reservoirs that had fallen to a tenth of capacity began to refill overnight. Suburban trains are running with short delays.
New York turns ten streets into parks | The blocks, closed to cars on trial for two summers, will get trees, benches and rain gardens by next autumn.
London night trains return on five lines | Weekend services will run every ten minutes until dawn. Restaurants and theatres had campaigned for the change for two years.
Cairo museum unveils restored royal boat | Conservators spent nine years fitting together more than a thousand cedar planks. Visitors can walk around the hull on three levels.
Chile tests earthquake warnings by phone | Sensors along the coast gave volunteers up to forty seconds of notice in a drill. The system goes nationwide next year.
Jakarta completes first stretch of sea wall | The barrier shields six fishing neighbourhoods from tidal floods and carries a promenade lined with mangroves.
Ghana election count ends with a narrow lead | Observers described an orderly vote and a turnout of 78 percent. A run-off will follow if no candidate passes half.
Paris opens three river pools to swimmers | Water tests passed for the thirtieth day running. Entry is free, and lifeguards will close the pools after storms.
Mexico City adds a fourth cable car line | The route links hillside districts with the metro and is expected to carry eighty thousand riders a day.
Beijing logs its clearest year on record | Fine-particle levels fell for the ninth year in a row as more homes swapped coal stoves for heat pumps.
Istanbul schools hold citywide earthquake drill | Three million pupils practised taking cover and leaving their classrooms. The average building was empty in under four minutes.
Lagos port clears its container backlog | A new rail link and round-the-clock customs desks cut the average wait from nineteen days to five.
Snow closes mountain passes in Kyrgyzstan | Ploughs are working from both sides of the main highway, and drivers have been offered beds in village schools.
New Zealand sets date for general election | Parliament will rise six weeks before polling day. For the first time, voters can enrol by text message.
Berlin reopens its oldest lido | The lakeside baths have new changing halls, a solar-heated children's pool and the same wooden diving tower.
Buenos Aires bookshops stay open all night | Two hundred shops joined the yearly festival, with readings on the pavement and free buses between districts.
Reservoirs full again after three dry years | Water limits are lifted in Cape Town, though engineers are asking households to keep their thrifty habits.
Iceland reopens road after lava flow cools | Builders laid gravel over rock that is still warm to the touch. Drivers are asked not to stop.
Seoul trials driverless night buses | Four vehicles with an attendant on board will serve market workers between midnight and five.
Chicago river is clean enough for a swim race | Five hundred swimmers finished a two-mile course between the downtown bridges as crowds watched from above.
Riyadh metro passes 100 million rides | Ridership is well ahead of forecasts, and the operator has ordered forty more trains.
Fiji moves a coastal village to higher ground | Sixty families chose the hillside site themselves. The old village will be replanted with mangroves.
Small earthquake felt across Athens | Lamps swayed for a few seconds shortly after breakfast. Inspectors found no damage at schools or ancient sites.
Mayoral election in Bogotá heads to a run-off | Transport dominated the campaign, with the two leading candidates split over the route of a second metro line.
Kazakhstan says saiga herds have recovered | An aerial count found the antelope at its highest number since surveys began, twenty years after it nearly vanished.
Valencia volunteers clear mud from markets | Hundreds arrived with brooms and buckets at first light. Most stalls expect to reopen within two days.
Talks on ocean plastic end with a draft deal | Delegates in Geneva agreed on common rules for fishing gear and packaging. A final text is due in spring.
Time-zone change confuses airline apps | Some passengers saw departures listed an hour early. Carriers say that no flights were affected.
Ottawa canal opens for skating | The ice reached thirty centimetres after a cold week, allowing the full length to open at once.
Addis Ababa finishes its riverside walk | The twelve-kilometre path links four parks and has already become a favourite of early-morning runners.
Portugal runs six days on renewable power | Strong winds and full reservoirs met all demand, and the surplus was exported.
Dhaka extends metro hours for commuters | Trains will now run until midnight, with a carriage reserved for women on every service.
`,
  },
  {
    id: 'longitude-business',
    name: 'Longitude Business',
    stories: `
Singapore port sets a container record | Automated cranes at the new terminal helped volumes rise seven percent, with ships waiting less than two hours for a berth.
Coffee harvest in Brazil beats forecasts | Timely rain lifted yields by a tenth. Roasters expect wholesale prices to ease by the middle of the year.
Dubai airport drops paper boarding passes | Travellers can use a phone or a passport at every gate. Staffed desks remain for those who prefer them.
San Francisco offices become 900 homes | Three half-empty towers will be converted, with a fifth of the flats let below market rent.
Shanghai launches a giant sail-assisted freighter | Four folding sails are expected to cut fuel use by a quarter on long ocean routes.
Morocco switches on a desert solar farm | Molten salt stores the heat, so the plant keeps supplying a million homes for seven hours after sunset.
Bengaluru start-ups hire at a record pace | Firms making farm software and medical devices led the rise, a survey of four hundred employers found.
Rotterdam tests crewless cargo barges | Skippers watch three boats at once from a control room on shore during the six-month trial.
Vietnam rice exports reach a new high | Salt-tolerant varieties kept delta farms productive through a long dry season.
London fish market moves after 40 years | Traders held a last dawn auction before leaving for a larger hall with its own rail siding.
Toronto rents fall for a third month | A wave of newly finished buildings has given tenants more choice, and some landlords are offering a month free.
Panama lifts canal limits as rains return | Lake levels are back to normal, allowing thirty-six ships through each day.
Kigali drone port makes its millionth delivery | The parcel, a box of vaccines, reached a hill clinic in nineteen minutes.
Norway ends sales of new petrol vans | Nine in ten buyers had already chosen electric models. Charging stations now outnumber fuel pumps.
Houston builds its biggest grid battery | The site can power two hundred thousand homes through an evening peak and stands where a coal yard used to be.
Hong Kong harbour front gains a night market | Three hundred stalls will trade on weekends, with rents waived for first-time sellers.
Cocoa growers get a higher guaranteed price | The rise was announced in Abidjan ahead of the main harvest and is tied to a pledge to protect forests.
Warsaw orders 160 low-floor trams | The first will enter service next winter, replacing cars that have run for half a century.
Perth desalination plant goes wind-powered | The plant supplies almost half of the city's drinking water and was its largest single user of electricity.
Shipping rates ease as new vessels arrive | The cost of moving a container fell for the sixth week, to its lowest level in two years.
Milan design fair draws record crowds | Furniture made from seaweed, rice husks and old denim filled the busiest halls.
Lima fish canneries add a second shift | Cooler water has brought anchovy shoals back near the coast, creating three thousand seasonal jobs.
Uzbekistan opens a high-speed rail link | The journey between the main Silk Road cities drops to three hours, and tickets for the first month have sold out.
Detroit factory reopens to make heat pumps | Eight hundred workers, many of them former car assemblers, have been retrained for the line.
Four-day week trial ends with most firms staying on | Of sixty employers that took part, fifty-four will keep the shorter week. Sick days fell by a third.
Kuala Lumpur makes buses free at rush hour | The six-month scheme is paid for by higher parking charges in the centre.
Zambia copper railway gets an upgrade | New track will double the speed of freight trains and take hundreds of lorries off the road each day.
Tokyo bakeries turn to rice flour | High wheat prices have started a fashion for chewy loaves, and mills are struggling to keep up.
Central bank holds rates steady | Policymakers in Stockholm said that inflation is close to target and signalled a cut later in the year.
Auckland wharf reopens as a food hall | The century-old cargo shed now houses forty kitchens and a public terrace over the water.
Argentina wine exports rebound | High-altitude vineyards had their best vintage in a decade, and sales of white wine doubled.
Karachi textile mills go solar | Rooftop panels now supply a third of daytime power in the largest industrial estate.
Election pledges put housing first in Ireland | All the main parties promise at least fifty thousand homes a year, but differ on who should build them.
Doha cools a whole district with sea water | Pipes beneath the streets use forty percent less energy than rooftop air conditioners.
New York ferry adds an airport route | The crossing takes twenty-five minutes and costs the same as the subway.
Small shops embrace tap-to-pay phones | Card readers are disappearing from market stalls as sellers take payments on their own handsets.
`,
  },
  {
    id: 'field-notes-science',
    name: 'Field Notes Science',
    stories: `
Coral nursery off Cairns survives a hot summer | Colonies bred from heat-tolerant parents kept their colour while neighbouring reefs paled, divers report.
Anchorage treated to a week of auroras | A burst of solar activity lit the sky green and violet. Forecasters expect another display at the weekend.
Madagascar survey finds seven new frogs | The smallest could sit on a grain of rice. All were identified first by their calls.
Nepal counts more tigers than ever | Camera traps recorded cubs in every lowland park, and in two forest corridors for the first time.
Manaus lab maps the forest by its sounds | A thousand solar-powered microphones can tell apart six hundred species of bird, frog and monkey.
Mongolia returns wild horses to the steppe | Twelve mares and two stallions were released after a year in a holding pasture.
Honolulu telescope team spots a new comet | It may be bright enough to see without binoculars in the autumn, low in the west after sunset.
Ancient footprints uncovered in Tanzania | The trail, pressed into volcanic ash, shows a group of adults and children walking towards a lake.
Helsinki stores summer heat underground | Caverns the size of two stadiums will hold hot water until winter and warm a quarter of the city's flats.
Fibre cables double as earthquake sensors | Researchers in Los Angeles picked up hundreds of tiny tremors using spare internet lines under the streets.
Namibia harvests drinking water from fog | Mesh screens on a desert ridge collect up to a thousand litres each morning for a nearby school.
Greenland ice core reaches bedrock | The deepest layers hold air from more than a hundred thousand years ago.
Quito hummingbird count breaks a record | Volunteers logged fifty-one species in a single day in parks, gardens and ravines.
Chengdu panda twins make their debut | The cubs, now five months old, spent most of their first public outing asleep in a tree.
Boston hospital tests a needle-free vaccine patch | The patch needs no refrigeration and gave the same protection as an injection in an early trial.
Astronomers find water vapour on a small planet | The world is twice the width of our own and circles a red dwarf every nine days.
Beavers return to Edinburgh after 400 years | A pair has built a lodge within sight of a bus stop, and their dam is already slowing storm water.
Sri Lanka replants its mangrove lagoons | Fishing cooperatives raised two million seedlings and report that crabs and prawns are coming back.
Oman fossil bed yields early sea creatures | The soft-bodied animals are preserved in such detail that their last meals can be seen.
Wellington kiwi chicks hatch in the wild | They are the first born on the hills around the capital in more than a century.
Senegal tree belt passes a milestone | Survival rates doubled after villages were paid for living trees instead of for planting.
Seattle salmon run is the best in decades | Removing old culverts opened thirty miles of stream, and fish were spawning there within a season.
Why do cats purr? A new study has an answer | Soft pads in the vocal folds let the animals hum at low pitch with almost no effort.
Vienna cools its streets with mist and trees | Shaded blocks were six degrees cooler than their neighbours on the hottest afternoons.
Papua New Guinea protects a vast reef | Coastal clans will patrol the reserve themselves and keep their traditional fishing seasons.
Bolivia salt flat helps to tune satellites | The surface varies by less than a metre over a hundred kilometres, making it an ideal target for altimeters.
Taipei tower damper shrugs off an earthquake | Visitors filmed the giant steel ball swinging gently as it absorbed a moderate offshore tremor.
Battery made from wood passes 1,000 cycles | The cell uses a by-product of paper making in place of graphite and charges in eight minutes.
Whales linger in the bay for a second month | Tour boats in Hobart have been asked to keep their distance from three mothers with calves.
Botswana elephants get a safe corridor | Fences were moved along an old migration route, and crop raids have fallen by half.
Novosibirsk students launch a weather satellite | The shoebox-sized craft sent its first picture of snow cover two hours after reaching orbit.
Costa Rica turtles nest in record numbers | Dimmer beach lighting is credited with guiding more hatchlings safely to the sea.
Denver meadow project brings back native bees | Replacing lawns along road verges tripled the number of species in three years.
Nairobi park welcomes a rhino calf | Rangers spotted the newborn at dawn, with the office towers visible behind it.
Sleep study favours a regular bedtime | Keeping the same hours mattered more than total sleep in a survey of sixty thousand adults.
Tehran rooftop gardens cut summer power use | Planted roofs lowered top-floor temperatures by four degrees in a two-year university study.
`,
  },
  {
    id: 'evening-atlas',
    name: 'The Evening Atlas',
    stories: `
Rome reopens a buried imperial garden | Visitors descend beneath an office block to see marble paths, fountains and the seeds of ancient roses.
Havana jazz festival spills into the streets | Free concerts on twelve corners ran until dawn, with student bands sharing stages with veterans.
Bangkok street cooks get a riverside home | The covered market has running water and cold storage, and keeps the prices of the pavement.
Dakar biennale opens in an old courthouse | Sixty artists fill the halls with textiles, sound and sculpture made from fishing boats.
Vancouver library lends tools and tents | Members borrowed forty thousand objects in the first year. Sewing machines have the longest queue.
Marrakesh restores its rooftop water clocks | Craftsmen rebuilt the cedar and brass mechanisms from a medieval manuscript.
Melbourne tram turns into a moving gallery | Eight carriages painted by local artists will run on ordinary routes for a year.
Delhi kite festival fills the winter sky | Organisers handed out cotton string to protect birds, and flyers came from thirty countries.
Rio de Janeiro samba schools reveal their themes | Rivers, grandmothers and the history of radio will all be celebrated at this year's parade.
Kyoto temple garden opens by moonlight | Two hundred visitors a night may walk the moss paths, with phones left at the gate.
Jamaica sprinters sweep the junior relays | The teams won all four finals and broke a championship record that had stood for eleven years.
Prague clock keeper seeks an apprentice | The job involves two hundred stairs a day and a mechanism that is six centuries old.
New Orleans brass bands get a school of their own | Lessons and instruments are free, and the first class will march in the spring.
Manila jeepney painters find new canvases | As old vehicles retire, their artists are being hired to decorate electric minibuses and stations.
Lost symphony found in an attic | The score turned up in Budapest inside a box of tax papers and will be performed in June.
Tbilisi bathhouses win heritage status | The brick domes over the sulphur springs will be repaired without closing the baths.
Madrid museum stays open until midnight | The first late night drew nine thousand people, half of them under thirty.
Accra film festival doubles in size | Open-air screens in markets and on beaches will show ninety features over ten days.
Bhutan reopens an ancient walking trail | Eighteen bridges and ten thousand steps were rebuilt along the route, which takes a month to walk.
Paris booksellers get weatherproof stalls | The green boxes along the river keep their look but gain solar lamps and better locks.
Chess club election decided by a blitz game | After two tied ballots, the candidates agreed to settle the presidency over the board.
Montevideo drummers parade for twelve hours | Forty groups marched through the old quarter, warming their drumskins at small fires on the kerb.
Amsterdam bike garage opens under water | It holds seven thousand bicycles and frees the station square for pedestrians.
Miami murals move indoors for storm season | Panels by thirty painters will tour schools and libraries until the winds die down.
Amman choir revives desert work songs | Singers learned the melodies from recordings of herders and well diggers made sixty years ago.
Samoa canoe crew sails home by the stars | The voyage took nineteen days with no compass or satellite aid.
How to keep houseplants alive in winter | Water less, move them nearer the window and hold off on feeding until the days lengthen.
Luanda dancers take over the seafront | A weekly open class that began with twelve friends now draws two thousand people.
London marathon ballot tops a million entries | Organisers are considering a two-day event to give more runners a place.
Lisbon tile makers map a century of patterns | Residents have photographed eleven thousand façades for a free online archive.
Underdogs lift the cup after extra time | Fans danced in the squares of Naples as a side of part-timers won its first trophy.
Hanoi puppeteers train a new generation | Twenty teenagers are learning to work the lacquered figures while standing waist-deep in water.
Estonia song festival gathers 30,000 voices | The choir, drawn from nearly every town, sang for five hours to a crowd three times its size.
The crossword that took ten years to set | Every clue has two valid answers, producing two entirely different finished grids.
Kinshasa orchestra builds its own violins | A workshop behind the rehearsal hall has made sixty instruments from local timber.
Barcelona plants an orchard in every schoolyard | Pupils chose the trees, and the fruit will go to the school kitchens.
`,
  },
];
