/**
 * Stretches of track and road, each written from the city outwards. A row is a place in
 * thousandths of a degree beyond 34° S and 138° E, then a stop's name and its suburb where that
 * differs. A row with no name is a bend. Places are approximate, and many stops are left out.
 */
export const RAIL = {
  city: '921 597 Adelaide; 920 588; 917 583',
  salisbury: `906 582 North Adelaide; 898 583 Ovingham; 883 580 Dudley Park; 870 580 Islington, Regency Park;
    857 581 Kilburn; 834 585 Dry Creek; 804 612 Mawson Lakes; 785 626 Parafield; 763 642 Salisbury`,
  gawler: `732 659 Elizabeth South; 717 665 Elizabeth; 680 683 Smithfield; 664 694 Munno Para;
    618 733 Evanston; 605 738 Gawler`,
  gawlerCentral: '597 749 Gawler Central, Gawler',
  goodwood: '925 580 Mile End; 944 583 Adelaide Showground, Keswick; 951 585 Goodwood',
  woodlands: '960 580 Clarence Park; 972 571 Edwardstown; 983 567 Woodlands Park, Edwardstown',
  noarlunga: `991 560 Ascot Park; 1010 540 Oaklands, Oaklands Park; 1012 523 Hove; 1019 519 Brighton;
    1045 513 Marino; 1072 508 Hallett Cove; 1102 497 Lonsdale; 1126 491 Christie Downs; 1140 494 Noarlunga`,
  seaford: '1176 492 Seaford Meadows; 1187 486 Seaford',
  flinders: '1000 566 Mitchell Park; 1010 568 Tonsley; 1019 569 Flinders, Bedford Park',
  belair: `966 597 Unley Park; 978 608 Mitcham; 1000 604 Lynton; 1022 590 Eden Hills; 1028 608 Coromandel;
    1022 619 Blackwood; 1008 624 Glenalta; 998 634 Belair`,
  woodville: '907 578 Bowden; 897 564 Croydon; 884 548 Kilkenny; 875 536 Woodville',
  alberton: '866 523 Cheltenham; 859 515 Alberton',
  osborne: `849 508 Port Adelaide; 848 493 Ethelton; 843 492 Glanville; 824 492 Largs, Largs Bay;
    804 496 Taperoo; 793 497 Osborne`,
  outerHarbor: '787 494 North Haven; 779 483 Outer Harbor',
  portDock: '845 509 Port Dock, Port Adelaide',
  grange: '878 523 Albert Park; 892 514 Seaton Park, Seaton; 903 492 Grange',
}

export const TRAM = {
  glenelg: `922.7 599.6 Rundle Mall, Adelaide; 925.6 599.8 Pirie Street, Adelaide; 929 599.6 Victoria Square, Adelaide;
    932.8 600.2 City South, Adelaide; 936.2 600.4 South Terrace, Adelaide; 941 599 Greenhill Road, Wayville;
    949 589 Goodwood Road, Goodwood; 957 573 South Road, Glandore; 968 553 Marion Road, Plympton Park;
    973 538 Morphett Road, Glengowrie; 980 519 Brighton Road, Glenelg; 980.4 512 Moseley Square, Glenelg`,
  northTerrace: `921.6 599.4; 921.7 597.4 Adelaide Railway Station, Adelaide; 922 591 City West, Adelaide;
    922.2 587 Royal Adelaide Hospital, Adelaide`,
  portRoad: '921 580; 915 576 Thebarton; 908 573 Entertainment Centre, Hindmarsh',
  festival: '919.5 599.3 Festival Plaza, Adelaide',
  botanic:
    '921.4 603 Art Gallery, Adelaide; 921.2 606.5 University, Adelaide; 921 610 Botanic Gardens, Adelaide',
}

export const ROAD = {
  kingWilliam: `929.4 600.3 Stop F2 Victoria Sq, Adelaide; 926.2 599.9 Stop D1 King William St, Adelaide;
    923.7 599.7 Stop C2 King William St, Adelaide`,
  oConnell: `919.8 599.3 Stop A1 King William Rd, Adelaide; 914.5 598.8 Stop 1 King William Rd, North Adelaide;
    908 596.5 Stop 4 O'Connell St, North Adelaide; 902 594.5 Stop 6 O'Connell St, North Adelaide`,
  prospect: `892 594.6 Stop 9 Prospect Rd, Prospect; 878 594 Stop 15 Prospect Rd, Prospect;
    856 593 Stop 24 Prospect Rd, Blair Athol`,
  mainNorth: `890 602 Stop 10 Main North Rd, Nailsworth; 866 602 Stop 19 Main North Rd, Enfield;
    846 603 Stop 26 Main North Rd, Gepps Cross; 826 617 Stop 31 Main North Rd, Pooraka`,
  mawson: '812 616 Stop 34 Main St, Mawson Lakes; 803.8 612.5 Mawson Interchange, Mawson Lakes',
  paraHills:
    '795 645 Stop 40 Main North Rd, Para Hills West; 755 667 Stop 50 Main North Rd, Elizabeth Vale',
  elizabeth:
    '735 669 Stop 57 Philip Hwy, Elizabeth South; 717.6 665.8 Elizabeth Interchange, Elizabeth',
  grenfell: `924.8 594.5 Stop D1 Currie St, Adelaide; 924.4 601.5 Stop G1 Grenfell St, Adelaide;
    924 608.5 Stop I1 Grenfell St, Adelaide`,
  oBahn: `923 614; 905 614; 887 635 Klemzig Interchange, Klemzig; 869 667 Paradise Interchange, Paradise;
    850 680; 831.8 694.4 Tea Tree Plaza Interchange, Modbury`,
  fairview: '820 712 Stop 49 Hancock Rd, Ridgehaven; 801 727 Stop 57 Hancock Rd, Fairview Park',
  montague: `831.8 694.4 Tea Tree Plaza Interchange, Modbury; 830 645 Stop 36 Montague Rd, Ingle Farm;
    790 652 Stop 44 Bridge Rd, Para Hills; 762.6 642.6 Salisbury Interchange, Salisbury`,
  parade: `922 618 Stop 2 Flinders St, Kent Town; 921.5 627.4 Stop 6 The Parade, Norwood;
    921 636 Stop 9 The Parade, Norwood; 920.5 648 Stop 12 The Parade, Kensington`,
  wattlePark:
    '920 665 Stop 17 The Parade, Kensington Gardens; 926 677 Stop 21 Penfold Rd, Wattle Park',
  glynburn:
    '919.9 656; 895 656 Stop 20 Glynburn Rd, Glynde; 869 667 Paradise Interchange, Paradise',
  payneham: `917 620 Stop 4 Payneham Rd, College Park; 903 636 Stop 11 Payneham Rd, Royston Park;
    885 656 Stop 21 Lower North East Rd, Campbelltown; 869 667 Paradise Interchange, Paradise`,
  airport: `928.8 596.6 Stop W1 Grote St, Adelaide; 929.2 589.5 Stop Y1 Grote St, Adelaide;
    931.5 568 Stop 4 Sir Donald Bradman Dr, Hilton; 932.5 548 Stop 9 Sir Donald Bradman Dr, Brooklyn Park;
    933 541; 938.6 535.6 Stop 10 Adelaide Airport, Adelaide Airport`,
  harbourTown: `933 532; 934 516; 947 516 Stop 17 Tapleys Hill Rd, West Beach;
    968 517 Stop 21 Tapleys Hill Rd, Glenelg North; 978.6 512.4 Glenelg Interchange, Glenelg`,
  henley: `924.5 572 Stop 3 Henley Beach Rd, Mile End; 925 545 Stop 11 Henley Beach Rd, Brooklyn Park;
    927 515 Stop 20 Henley Beach Rd, Fulham; 928 497 Stop 25 Seaview Rd, Henley Beach South`,
  portRoad: `924.8 594.5 Stop D1 Currie St, Adelaide; 922 581; 908.5 572.5 Stop 6 Port Rd, Hindmarsh;
    880 534 Stop 24 Port Rd, Woodville; 860 511 Stop 33 Port Rd, Alberton; 845.5 504 Stop 39 Commercial Rd, Port Adelaide`,
  anzac: `936.6 588.6 Stop 1 Anzac Hwy, Adelaide; 951 571 Stop 6 Anzac Hwy, Kurralta Park;
    966 546 Stop 14 Anzac Hwy, Plympton; 978.6 512.4 Glenelg Interchange, Glenelg`,
  marion: `935.8 600.4; 936.6 588.6; 947 589.4 Stop 3 Goodwood Rd, Wayville; 975 591 Stop 14 Goodwood Rd, Daw Park;
    1004 574 Stop 24 South Rd, St Marys; 1015 545 Marion Centre Interchange, Oaklands Park`,
  cityLoop: `928.8 596.6 Stop W1 Grote St, Adelaide; 924.8 594.5 Stop D1 Currie St, Adelaide; 912 592.6;
    908 596.5 Stop 4 O'Connell St, North Adelaide; 907.5 607 Stop 4 Melbourne St, North Adelaide;
    915 606 Stop 2 Frome Rd, Adelaide; 924 608.5 Stop I1 Grenfell St, Adelaide; 932 612 Stop K1 Hutt St, Adelaide;
    929.4 600.3 Stop F2 Victoria Sq, Adelaide; 928.8 596.6 Stop W1 Grote St, Adelaide`,
}
